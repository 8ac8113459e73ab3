from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from config import limits
from core.fields import (
    AmountField,
    CountField,
    EmailField,
    NameField,
    NoteField,
    PercentField,
    RevisionField,
    TimestampField,
    UploadUriField,
)
from core.serializers import ApiSerializer
from workshops.models import Member, Upload
from workshops.uploads import read_data_uri


class WorkshopCreationSerializer(ApiSerializer):
    name = NameField()
    kerf_mm = CountField(max_value=limits.MAX_KERF_MM)


class LetterheadSerializer(ApiSerializer):
    name = NameField()
    address = NoteField()
    phone = NameField(allow_blank=True)
    bank_details = NoteField()
    quote_terms = NoteField()
    quote_validity_days = CountField()
    logo_uri = UploadUriField(allow_null=True)


class WorkshopInputSerializer(LetterheadSerializer):
    id = serializers.UUIDField()
    currency = serializers.ChoiceField(["VND"])
    kerf_mm = CountField(max_value=limits.MAX_KERF_MM)
    end_trim_mm = CountField(max_value=limits.MAX_END_TRIM_MM)
    waste_pct = PercentField()
    default_margin_pct = PercentField()
    labour_per_m2 = AmountField()
    vat_pct = PercentField(max_value=100)


class WorkshopSerializer(WorkshopInputSerializer):
    updated_at = TimestampField()
    revision = RevisionField()


class InviteCodeSerializer(ApiSerializer):
    invite_code = NameField(help_text="Case, spaces and hyphens are ignored.")


class MemberSerializer(ApiSerializer):
    id = serializers.UUIDField()
    workshop_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    email = EmailField(source="user.email")
    role = serializers.ChoiceField(Member.Role.values)
    joined_at = TimestampField()


class TeamSerializer(ApiSerializer):
    members = MemberSerializer(many=True)
    invite_code = serializers.CharField(allow_null=True, help_text="Null for a member.")


class OwnershipTransferSerializer(ApiSerializer):
    member_id = serializers.UUIDField()


class UploadInputSerializer(ApiSerializer):
    base64 = serializers.CharField(help_text="A JPEG, PNG, WebP, GIF or AVIF file of up to 5 MB.")


class UploadSerializer(ApiSerializer):
    uri = UploadUriField()


@extend_schema_field(str)
class DataUriField(serializers.Field[Upload, str, str, ApiSerializer]):
    def to_representation(self, value: Upload) -> str:
        return read_data_uri(value)


class UploadContentSerializer(UploadSerializer):
    data_uri = DataUriField(source="*")
