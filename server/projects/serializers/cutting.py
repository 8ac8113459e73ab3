from rest_framework import serializers

from config import limits
from core.fields import CountField, EmbeddedField, NameField, NumberField, TimestampField
from core.serializers import ApiSerializer
from projects.serializers.doors import PieceSerializer
from sync.record_serializers import SyncFieldsSerializer


class PlannedPieceSerializer(PieceSerializer):
    door_id = serializers.UUIDField()
    door_label = NameField(allow_blank=True)


class OversizePieceSerializer(PlannedPieceSerializer):
    piece_count = CountField(min_value=1)


class BarPatternSerializer(ApiSerializer):
    """`barCount` identical bars with consecutive zero-based indexes."""

    first_bar_index = CountField()
    bar_count = CountField(min_value=1)
    pieces = PlannedPieceSerializer(many=True)
    offcut_mm = CountField()


class CutPlanInputSerializer(ApiSerializer):
    """Immutable. For one profile and color, the highest `(sequence, id)` is current."""

    id = serializers.UUIDField()
    project_id = serializers.UUIDField()
    profile_id = serializers.UUIDField()
    color = NameField(allow_blank=True)
    sequence = CountField()
    continues_plan_id = serializers.UUIDField(
        allow_null=True,
        help_text="A plan too large for one request is split; this names its first record, "
        "which is stored last.",
    )
    stock_length_mm = CountField(min_value=1, max_value=limits.MAX_STOCK_LENGTH_MM)
    kerf_mm = CountField(max_value=limits.MAX_KERF_MM)
    end_trim_mm = CountField(max_value=limits.MAX_END_TRIM_MM)
    bars = EmbeddedField(BarPatternSerializer(many=True))
    oversize_pieces = EmbeddedField(OversizePieceSerializer(many=True))
    lower_bound_bar_count = CountField()
    yield_pct = NumberField(min_value=0)
    created_at = TimestampField()


class CutPlanSerializer(CutPlanInputSerializer, SyncFieldsSerializer):
    pass


class CutMarkInputSerializer(ApiSerializer):
    plan_id = serializers.UUIDField()
    bar_index = CountField()
    is_cut = serializers.BooleanField()


class CutMarkSerializer(CutMarkInputSerializer, SyncFieldsSerializer):
    id = serializers.CharField(source="key", help_text="`<planId>:<barIndex>`.")
    project_id = serializers.UUIDField()
