from typing import Any

from rest_framework import serializers

from core.fields import (
    AmountField,
    CountField,
    EmbeddedField,
    NameField,
    NoteField,
    NumberField,
    PercentField,
)
from core.serializers import ApiSerializer
from projects.models import Project
from projects.serializers.doors import ElevationSerializer
from sync.record_serializers import SyncFieldsSerializer


class DiscountSerializer(ApiSerializer):
    mode = serializers.ChoiceField(["amount", "percent", "agreedTotal"])
    value = NumberField(help_text="A percentage in `percent` mode, and VND otherwise.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        field = PercentField(max_value=100) if attrs["mode"] == "percent" else AmountField()
        try:
            field.run_validation(attrs["value"])
        except serializers.ValidationError as error:
            raise serializers.ValidationError({"value": error.detail}) from error
        return attrs


class ExtraChargeSerializer(ApiSerializer):
    label = NameField(allow_blank=True)  # type: ignore[assignment]
    amount = AmountField()


class ProjectInputSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = NameField()
    client = NameField(allow_blank=True)
    client_phone = NameField(allow_blank=True)
    note = NoteField()
    margin_pct = PercentField()
    status = serializers.ChoiceField(
        Project.Status.values,
        required=False,
        help_text="Sent only when the user changes it, so that another edit never moves it back.",
    )
    vat_on = serializers.BooleanField()
    discount = EmbeddedField(DiscountSerializer(), allow_null=True)
    extra_charges = EmbeddedField(ExtraChargeSerializer(many=True))


class ProjectSerializer(ProjectInputSerializer, SyncFieldsSerializer):
    status = serializers.ChoiceField(Project.Status.values)
    door_count = CountField(help_text="Door sets: the sum of `qty`.")
    subtotal = AmountField(
        allow_null=True, help_text="The sum of price × qty, or null while a door has no price."
    )
    thumbnails = EmbeddedField(ElevationSerializer(many=True), help_text="The first four doors.")
