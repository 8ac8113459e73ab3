from typing import Any

from rest_framework import serializers

from catalog.fields import DoorSizeField, FormulaNameField, OpeningField
from catalog.serializers.supplies import AccessorySetItemSerializer, GlassTypeSnapshotSerializer
from catalog.serializers.systems import ProfileSnapshotSerializer
from config import limits
from core.fields import (
    AmountField,
    AngleField,
    CountField,
    EmbeddedField,
    NameField,
    NoteField,
    NumberField,
    PercentField,
    SortIndexField,
    TimestampField,
)
from core.serializers import ApiSerializer
from projects.models import Door
from sync.record_serializers import SyncFieldsSerializer


class ElevationSerializer(ApiSerializer):
    """A layout resolved at one size: everything that the drawing needs."""

    width_mm = DoorSizeField()
    height_mm = DoorSizeField()
    opening = OpeningField()
    leaf_count = CountField(max_value=limits.MAX_PANELS_PER_MODEL)
    has_midrail = serializers.BooleanField()
    transom_split_mm = CountField(allow_null=True)
    transom_mullions_mm = serializers.ListField(child=CountField())
    hinge_side = serializers.ChoiceField(Door.HingeSide.values)
    opens_inward = serializers.BooleanField()


class PriceOverrideSerializer(ApiSerializer):
    mode = serializers.ChoiceField(["perSet", "perM2"])
    amount = AmountField()
    min_area_m2 = NumberField(min_value=0)


class PieceSerializer(ApiSerializer):
    part_name = NameField(allow_blank=True)
    length_mm = CountField(min_value=1)
    start_angle = AngleField()
    end_angle = AngleField()


class CutPartSerializer(PieceSerializer):
    profile_id = serializers.UUIDField()
    count = CountField(min_value=1)


class PaneSerializer(ApiSerializer):
    glass_type_id = serializers.UUIDField(allow_null=True)
    part_name = NameField(allow_blank=True)
    width_mm = CountField(min_value=1)
    height_mm = CountField(min_value=1)
    count = CountField(min_value=1)


class DoorAccessorySerializer(ApiSerializer):
    accessory_id = serializers.UUIDField()
    name = NameField()
    unit = NameField(allow_blank=True)
    quantity = NumberField(min_value=0)
    unit_price = AmountField(allow_null=True)


class CatalogSnapshotSerializer(ApiSerializer):
    """The catalog and workshop values that a door's result came from."""

    model_name = NameField()
    system_name = NameField()
    accessory_set_name = NameField(allow_null=True)
    accessory_set_items = AccessorySetItemSerializer(many=True)
    formula_digest = NameField(
        help_text="A digest of the model's formulas and of the constants that they use."
    )
    kept_formula_digest = NameField(
        allow_null=True,
        help_text="The newer `formulaDigest` against which the owner chose to keep these lengths.",
    )
    profiles = ProfileSnapshotSerializer(many=True)
    glass_types = GlassTypeSnapshotSerializer(many=True)
    color_surcharge_pct = PercentField()
    labour_per_m2 = AmountField()
    waste_pct = PercentField()
    kerf_mm = CountField(max_value=limits.MAX_KERF_MM)
    end_trim_mm = CountField(max_value=limits.MAX_END_TRIM_MM)


class ParameterValuesField(serializers.DictField):
    child = CountField()
    name_field = FormulaNameField()

    def to_internal_value(self, data: Any) -> dict[str, int]:
        values = super().to_internal_value(data)
        return {self.name_field.run_validation(name): value for name, value in values.items()}

    def to_representation(self, value: Any) -> Any:
        """The column holds the values as the API returns them, and a pull leaves it encoded."""
        return value


class DoorPriceSerializer(ApiSerializer):
    id = serializers.UUIDField()
    computed_at = TimestampField(help_text="When the priced result was calculated.")
    cost = AmountField(allow_null=True, help_text="Of one set. Null while a price is missing.")
    price = AmountField(allow_null=True, help_text="Of one set.")


class DoorInputSerializer(DoorPriceSerializer):
    project_id = serializers.UUIDField()
    sort_index = SortIndexField(help_text="Doors are listed by `(sortIndex, id)`.")
    label = NameField(allow_blank=True)  # type: ignore[assignment]
    model_id = serializers.UUIDField()
    width_mm = DoorSizeField()
    height_mm = DoorSizeField()
    qty = CountField(min_value=1, max_value=limits.MAX_DOOR_QUANTITY)
    glass_type_id = serializers.UUIDField(allow_null=True)
    color = NameField(
        allow_blank=True,
        help_text="A color name of the model's system; empty when the system has no colors.",
    )
    parameters = ParameterValuesField(help_text="The values that the user typed, by name.")
    accessory_set_id = serializers.UUIDField(allow_null=True)
    hinge_side = serializers.ChoiceField(Door.HingeSide.values)
    opens_inward = serializers.BooleanField()
    note = NoteField()
    price_override = EmbeddedField(PriceOverrideSerializer(), allow_null=True)
    parts = EmbeddedField(CutPartSerializer(many=True))
    panes = EmbeddedField(PaneSerializer(many=True))
    accessories = EmbeddedField(DoorAccessorySerializer(many=True))
    elevation = EmbeddedField(ElevationSerializer())
    snapshot = EmbeddedField(CatalogSnapshotSerializer())


class DoorSerializer(DoorInputSerializer, SyncFieldsSerializer):
    pass
