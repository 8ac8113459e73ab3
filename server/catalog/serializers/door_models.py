from typing import Any

from rest_framework import serializers

from catalog.fields import DoorSizeField, FormulaField, FormulaNameField, OpeningField
from catalog.models import MODEL_BY_RULE_KIND, DoorModel
from config import limits
from core.fields import (
    AngleField,
    CountField,
    EmbeddedField,
    NameField,
    SortIndexField,
    UploadUriField,
)
from core.serializers import ApiSerializer, check_ordered, check_unique
from sync.record_serializers import SyncFieldsSerializer


class ModelParameterSerializer(ApiSerializer):
    name = FormulaNameField()
    label = NameField(allow_blank=True)  # type: ignore[assignment]
    default_expr = FormulaField()
    min_mm = CountField()
    max_mm = CountField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        check_ordered(attrs["min_mm"], attrs["max_mm"], field="maxMm")
        return attrs


class ModelVariableSerializer(ApiSerializer):
    name = FormulaNameField()
    label = NameField(allow_blank=True)  # type: ignore[assignment]
    expr = FormulaField()


class ModelLayoutSerializer(ApiSerializer):
    """The model's `panels` gives the count of leaves, or of panes in a fixed frame."""

    opening = OpeningField()
    has_midrail = serializers.BooleanField()
    transom_split_expr = FormulaField(
        allow_null=True,
        help_text="The height of the transom split above the bottom, or null without a transom.",
    )
    transom_mullion_exprs = serializers.ListField(
        child=FormulaField(), help_text="The centre of each transom mullion, from the left edge."
    )


class PartRuleSerializer(ApiSerializer):
    """Expressions that a `kind` does not use are empty."""

    id = NameField()
    kind = serializers.ChoiceField(list(MODEL_BY_RULE_KIND))
    ref_id = serializers.UUIDField(
        allow_null=True,
        help_text="A profile, glass type or accessory id. "
        "Null in a glass rule that takes the door's glass.",
    )
    part_name = NameField(allow_blank=True)
    length_expr = FormulaField()
    width_expr = FormulaField()
    height_expr = FormulaField()
    count_expr = FormulaField()
    start_angle = AngleField()
    end_angle = AngleField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["ref_id"] is None and attrs["kind"] != "glass":
            message = f"A rule of kind {attrs['kind']} needs a refId."
            raise serializers.ValidationError({"refId": message}, code="required")
        return attrs


class DoorModelInputSerializer(ApiSerializer):
    id = serializers.UUIDField()
    system_id = serializers.UUIDField()
    name = NameField()
    type = serializers.ChoiceField(DoorModel.Type.values)
    panels = CountField(min_value=1, max_value=limits.MAX_PANELS_PER_MODEL)
    min_w = DoorSizeField()
    max_w = DoorSizeField()
    min_h = DoorSizeField()
    max_h = DoorSizeField()
    image_uri = UploadUriField(allow_null=True)
    active = serializers.BooleanField()
    sort_index = SortIndexField(help_text="The model's index in lists of its system.")
    parameters = EmbeddedField(ModelParameterSerializer(many=True))
    variables = EmbeddedField(ModelVariableSerializer(many=True))
    layout = EmbeddedField(ModelLayoutSerializer())
    default_accessory_set_id = serializers.UUIDField(allow_null=True)
    rules = EmbeddedField(PartRuleSerializer(many=True))

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs["rules"]) > limits.MAX_RULES_PER_MODEL:
            message = f"The model exceeds {limits.MAX_RULES_PER_MODEL} rules."
            raise serializers.ValidationError({"rules": message}, code="rule_limit")
        check_ordered(attrs["min_w"], attrs["max_w"], field="maxW")
        check_ordered(attrs["min_h"], attrs["max_h"], field="maxH")
        named_values = [*attrs["parameters"], *attrs["variables"]]
        check_unique((value["name"].lower() for value in named_values), field="variables")
        return attrs


class DoorModelSerializer(DoorModelInputSerializer, SyncFieldsSerializer):
    pass
