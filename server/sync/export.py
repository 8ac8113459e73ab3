"""Writes all of a workshop's data as one JSON file."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

import orjson
from django.utils import timezone
from rest_framework.serializers import ListSerializer

from sync.pull import RECORD_MODELS
from sync.rows import select_reply_rows
from sync.serializers import EXPORT_FORMAT, EXPORT_FORMAT_VERSION, WorkshopExportSerializer
from workshops.models import Workshop

ROWS_PER_FETCH = 200


def encode_export(workshop_id: UUID) -> Iterator[bytes]:
    """Yield a `WorkshopExportSerializer` object row by row, so that few rows are in memory."""
    workshop = Workshop.objects.get(id=workshop_id)
    values: dict[str, Any] = {
        "format": EXPORT_FORMAT,
        "format_version": EXPORT_FORMAT_VERSION,
        "exported_at": timezone.now(),
        "workshop": workshop,
        "members": workshop.members.select_related("user"),
        "uploads": workshop.uploads.all(),
        **{model.kind: model.select_live(workshop_id) for model in RECORD_MODELS},
    }
    for field_index, (name, field) in enumerate(WorkshopExportSerializer().fields.items()):
        yield (b"," if field_index else b"{") + orjson.dumps(name) + b":"
        value = field.get_attribute(values)
        if isinstance(field, ListSerializer):
            yield from encode_rows(field.child, value)
        else:
            yield orjson.dumps(field.to_representation(value))
    yield b"}"


def encode_rows(serializer: Any, rows: Any) -> Iterator[bytes]:
    yield b"["
    for index, row in enumerate(select_reply_rows(rows.order_by("id")).iterator(ROWS_PER_FETCH)):
        yield (b"," if index else b"") + orjson.dumps(serializer.to_representation(row))
    yield b"]"
