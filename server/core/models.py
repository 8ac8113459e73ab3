from collections.abc import Iterator
from dataclasses import dataclass
from typing import ClassVar
from uuid import UUID

from django.db import models


@dataclass(frozen=True)
class Reference:
    model: type[models.Model]
    id: UUID


class RevisionedModel(models.Model):
    """A row that devices pull by revision."""

    # The name of the record's array in a sync page.
    kind: ClassVar[str]
    # Calculated fields. Changing them is not an edit and causes no conflict.
    result_fields: ClassVar[frozenset[str]] = frozenset()

    id = models.UUIDField(primary_key=True)
    # The workshop revision of the last change of any kind.
    revision = models.PositiveBigIntegerField()
    # The workshop revision, device and clock-corrected time of the last change to the inputs.
    edit_revision = models.PositiveBigIntegerField()
    edit_device_id = models.TextField(blank=True)
    updated_at = models.DateTimeField()

    class Meta:
        abstract = True

    def get_references(self) -> Iterator[Reference]:
        """Yield the catalog records and uploads that this record needs."""
        yield from ()


class RateLimitCounter(models.Model):
    key = models.TextField(primary_key=True)
    request_count = models.PositiveIntegerField()
    expires_at = models.DateTimeField()
