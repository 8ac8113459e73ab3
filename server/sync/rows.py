"""Reads records without decoding their JSON columns, for a reply that orjson encodes."""

from typing import Any

import orjson
from django.db.models import ExpressionWrapper, F, JSONField, QuerySet

# No reply holds these columns, and `referenced_ids` is slow to convert.
INTERNAL_COLUMNS = {"referenced_ids", "edit_revision", "edit_device_id", "deleted_at"}


class EncodedJSONField(JSONField):
    def from_db_value(self, value: str | None, expression: Any, connection: Any) -> Any:
        return None if value is None else orjson.Fragment(value)


def select_reply_rows(rows: QuerySet[Any]) -> QuerySet[Any, Any]:
    """Return `rows` for a serializer: as dicts if they have JSON columns, which stay encoded."""
    fields = [field for field in rows.model._meta.fields if field.name not in INTERNAL_COLUMNS]
    encoded_columns = {
        field.name: ExpressionWrapper(F(field.name), EncodedJSONField())
        for field in fields
        if isinstance(field, JSONField)
    }
    if not encoded_columns:
        return rows
    plain_columns = [field.attname for field in fields if field.name not in encoded_columns]
    value_rows: QuerySet[Any, Any] = rows.values(*plain_columns).annotate(**encoded_columns)
    return value_rows
