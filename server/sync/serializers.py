from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from catalog.serializers import (
    AccessorySerializer,
    AccessorySetSerializer,
    DoorModelSerializer,
    GlassTypeSerializer,
    ProfileSerializer,
    ProfileSystemSerializer,
)
from core.fields import RevisionField, TimestampField
from core.serializers import ApiSerializer
from projects.serializers import (
    CutMarkSerializer,
    CutPlanSerializer,
    DoorSerializer,
    ProjectSerializer,
    QuoteRevisionSerializer,
)
from sync.pull import RECORD_MODELS, Cursor
from workshops.serializers import MemberSerializer, UploadContentSerializer, WorkshopSerializer

EXPORT_FORMAT = "cuachuan-workshop"
EXPORT_FORMAT_VERSION = 1


@extend_schema_field(str)
class CursorField(serializers.Field[Cursor, str, str, Any]):
    default_error_messages = {"invalid": "The cursor is not a `nextCursor` of this API."}

    def to_internal_value(self, data: str) -> Cursor:
        revision, _, record_id = data.partition(":")
        try:
            return Cursor(int(revision), UUID(record_id))
        except ValueError:
            self.fail("invalid")

    def to_representation(self, value: Cursor) -> str:
        return f"{value.revision}:{value.id}"


class PullQuerySerializer(ApiSerializer):
    since_revision = RevisionField(default=0)
    cursor = CursorField(required=False, help_text="The previous page's `nextCursor`.")
    scope = serializers.ChoiceField(
        ["all", "index"], default="all", help_text="`index` leaves out the contents of projects."
    )
    project_id = serializers.UUIDField(required=False, help_text="Only this project's contents.")


class TombstoneSerializer(ApiSerializer):
    kind = serializers.ChoiceField([model.kind for model in RECORD_MODELS])
    id = serializers.UUIDField(source="record_id")
    project_id = serializers.UUIDField(allow_null=True)
    revision = RevisionField()


class RecordArraysSerializer(ApiSerializer):
    # Each name is the `kind` of a model.
    systems = ProfileSystemSerializer(many=True)
    profiles = ProfileSerializer(many=True)
    glassTypes = GlassTypeSerializer(many=True)  # noqa: N815
    accessories = AccessorySerializer(many=True)
    accessorySets = AccessorySetSerializer(many=True)  # noqa: N815
    models = DoorModelSerializer(many=True)
    projects = ProjectSerializer(many=True)
    doors = DoorSerializer(many=True)
    cutPlans = CutPlanSerializer(many=True)  # noqa: N815
    cutMarks = CutMarkSerializer(many=True)  # noqa: N815
    quoteRevisions = QuoteRevisionSerializer(many=True)  # noqa: N815


class SyncPageSerializer(RecordArraysSerializer):
    revision = RevisionField(help_text="On the last page, the next `sinceRevision`.")
    next_cursor = CursorField(allow_null=True)
    workshop = WorkshopSerializer(allow_null=True)
    tombstones = TombstoneSerializer(
        many=True, help_text="A project's tombstone also covers its contents."
    )


class WorkshopExportSerializer(RecordArraysSerializer):
    format = serializers.ChoiceField([EXPORT_FORMAT])
    format_version = serializers.ChoiceField([EXPORT_FORMAT_VERSION])
    exported_at = TimestampField()
    workshop = WorkshopSerializer()
    members = MemberSerializer(many=True)
    uploads = UploadContentSerializer(many=True)
