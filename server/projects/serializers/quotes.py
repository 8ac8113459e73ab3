from rest_framework import serializers

from config import limits
from core.fields import (
    AmountField,
    CountField,
    EmbeddedField,
    LanguageField,
    NameField,
    NoteField,
    NumberField,
    PercentField,
    TimestampField,
)
from core.serializers import ApiSerializer
from projects.serializers.doors import ElevationSerializer
from projects.serializers.projects import ExtraChargeSerializer
from sync.record_serializers import SyncFieldsSerializer
from workshops.serializers import LetterheadSerializer


class QuoteLineSerializer(ApiSerializer):
    label = NameField(allow_blank=True)  # type: ignore[assignment]
    model_name = NameField()
    system_name = NameField()
    color = NameField(allow_blank=True)
    glass_names = serializers.ListField(child=NameField())
    accessory_set_name = NameField(allow_null=True)
    elevation = ElevationSerializer()
    qty = CountField(min_value=1, max_value=limits.MAX_DOOR_QUANTITY)
    area_m2 = NumberField(min_value=0, help_text="The billed area of the whole line.")
    unit_price = AmountField()
    amount = AmountField()


class QuoteContentSerializer(ApiSerializer):
    """Everything that a client's quote prints. It holds no cost, margin or cut size."""

    workshop = LetterheadSerializer()
    project_name = NameField()
    client = NameField(allow_blank=True)
    client_phone = NameField(allow_blank=True)
    site = NoteField()
    lines = QuoteLineSerializer(many=True)
    subtotal = AmountField()
    extra_charges = ExtraChargeSerializer(many=True)
    discount_amount = AmountField(
        min_value=-limits.MAX_AMOUNT_VND,
        help_text="Negative when an agreed total is above the listed amount.",
    )
    vat_pct = PercentField(max_value=100, allow_null=True, help_text="Null when VAT is off.")
    vat_amount = AmountField()
    total = AmountField()


class QuoteRevisionInputSerializer(ApiSerializer):
    id = serializers.UUIDField()
    project_id = serializers.UUIDField()
    number = NameField(help_text="The display number: the date and four characters of `id`.")
    language = LanguageField()
    created_at = TimestampField()
    content = EmbeddedField(QuoteContentSerializer())


class QuoteRevisionSerializer(QuoteRevisionInputSerializer, SyncFieldsSerializer):
    pass
