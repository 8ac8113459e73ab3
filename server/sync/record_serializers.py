"""The fields and envelopes that all synced records share."""

from functools import cache
from typing import Any

from rest_framework import serializers

from core.fields import RevisionField, TimestampField
from core.serializers import ApiSerializer, check_unique

MAX_RECORDS_PER_REQUEST = 10_000


class SyncFieldsSerializer(ApiSerializer):
    workshop_id = serializers.UUIDField()
    updated_at = TimestampField()
    revision = RevisionField(help_text="0 on a device until the server has stored the record.")


class RevisionSerializer(ApiSerializer):
    revision = RevisionField()


class BatchSerializer(ApiSerializer):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        check_unique(
            (record["id"] for record in attrs["records"] if "id" in record), field="records"
        )
        return attrs


def derive_serializer(
    base: type[ApiSerializer], *, named_after: type[ApiSerializer], suffix: str, **fields: Any
) -> type[ApiSerializer]:
    """Subclass `base`. The class name becomes the name of the OpenAPI component."""
    name = named_after.__name__.removesuffix("Serializer")
    return type(f"{name}{suffix}Serializer", (base,), fields)


@cache
def build_batch_serializer(item: type[ApiSerializer]) -> type[ApiSerializer]:
    """`{records}`, the body of a write."""
    records = serializers.ListSerializer[Any](child=item(), max_length=MAX_RECORDS_PER_REQUEST)
    return derive_serializer(BatchSerializer, named_after=item, suffix="Batch", records=records)


@cache
def build_list_serializer(record: type[ApiSerializer]) -> type[ApiSerializer]:
    """`{revision, records}`."""
    return derive_serializer(
        RevisionSerializer, named_after=record, suffix="List", records=record(many=True)
    )


@cache
def build_edit_serializer(
    record: type[ApiSerializer], record_input: type[ApiSerializer]
) -> type[ApiSerializer]:
    base_revision = RevisionField(
        allow_null=True, help_text="The record's revision when its form opened; null if new."
    )
    return derive_serializer(
        record_input, named_after=record, suffix="Edit", base_revision=base_revision
    )


@cache
def build_edit_reply_serializer(
    record: type[ApiSerializer], record_input: type[ApiSerializer]
) -> type[ApiSerializer]:
    """`{revision, records, conflicts}`."""
    conflict = derive_serializer(
        ApiSerializer,
        named_after=record,
        suffix="Conflict",
        id=serializers.UUIDField(),
        winner=serializers.ChoiceField(["sent", "stored"]),
        sent=record_input(),
        stored=record(help_text="The version before this write."),
    )
    return derive_serializer(
        build_list_serializer(record),
        named_after=record,
        suffix="EditReply",
        conflicts=conflict(many=True),
    )
