from typing import Any

from rest_framework import serializers

from catalog.fields import FormulaField, FormulaNameField
from catalog.models import Profile, ProfileSystem
from config import limits
from core.fields import (
    AmountField,
    CountField,
    EmbeddedField,
    MeasureField,
    NameField,
    NoteField,
    PercentField,
)
from core.serializers import ApiSerializer, check_unique
from sync.record_serializers import SyncFieldsSerializer


class ConstantCalibrationSerializer(ApiSerializer):
    measurement_label = NameField(help_text="What the owner measures on the sample door.")
    measurement_expr = FormulaField(
        help_text="That length, from the model's names and the current constants."
    )
    value_expr = FormulaField(
        help_text="The constant's value, from the model's names and `measured`."
    )
    min_value = MeasureField(min_value=None, help_text="A smaller constant is impossible.")
    max_value = MeasureField(min_value=None, help_text="A larger constant is impossible.")


class SystemConstantSerializer(ApiSerializer):
    name = FormulaNameField()
    label = NameField(allow_blank=True)  # type: ignore[assignment]
    value = MeasureField(min_value=None, allow_null=True)
    calibration = ConstantCalibrationSerializer(allow_null=True)


class SystemColorSerializer(ApiSerializer):
    name = NameField()
    surcharge_pct = PercentField()
    active = serializers.BooleanField()


class ProfileSystemInputSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = NameField()
    material = serializers.ChoiceField(ProfileSystem.Material.values)
    active = serializers.BooleanField()
    constants = EmbeddedField(SystemConstantSerializer(many=True))
    colors = EmbeddedField(SystemColorSerializer(many=True))
    source = NoteField(help_text="Where the figures come from.")  # type: ignore[assignment]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        check_unique((item["name"].lower() for item in attrs["constants"]), field="constants")
        check_unique((item["name"] for item in attrs["colors"]), field="colors")
        return attrs


class ProfileSystemSerializer(ProfileSystemInputSerializer, SyncFieldsSerializer):
    pass


class ProfileSnapshotSerializer(ApiSerializer):
    id = serializers.UUIDField()
    code = NameField(
        allow_blank=True, help_text="Empty while unknown; the profile then goes by its name."
    )
    name = NameField()
    material = serializers.ChoiceField(Profile.Material.values)
    stock_length_mm = CountField(min_value=1, max_value=limits.MAX_STOCK_LENGTH_MM)
    kg_per_m = MeasureField(allow_null=True)
    price_mode = serializers.ChoiceField(Profile.PriceMode.values)
    price = AmountField(allow_null=True)


class ProfileInputSerializer(ProfileSnapshotSerializer):
    system_id = serializers.UUIDField()
    active = serializers.BooleanField()


class ProfileSerializer(ProfileInputSerializer, SyncFieldsSerializer):
    pass
