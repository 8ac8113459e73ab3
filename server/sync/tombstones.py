"""Soft deletion. Each function takes records of one model."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from sync.models import SyncedRecord, Tombstone
from sync.writes import WorkshopWrite


def select_tombstones(
    write: WorkshopWrite, model: type[SyncedRecord], ids: Collection[UUID]
) -> QuerySet[Tombstone]:
    return Tombstone.objects.filter(workshop=write.workshop, kind=model.kind, record_id__in=ids)


def mark_deleted(
    write: WorkshopWrite, records: Sequence[SyncedRecord], deleted_at: datetime | None = None
) -> None:
    for record in records:
        record.deleted_at = deleted_at or timezone.now()
    write.save_records(records)
    Tombstone.objects.bulk_create(
        Tombstone(
            workshop=write.workshop,
            kind=record.kind,
            record_id=record.id,
            project_id=getattr(record, "project_id", None),
            revision=record.revision,
        )
        for record in records
    )


def unmark_deleted(write: WorkshopWrite, records: Sequence[SyncedRecord]) -> None:
    if not records:
        return
    for record in records:
        record.deleted_at = None
    write.save_records(records)
    select_tombstones(write, type(records[0]), [record.id for record in records]).delete()
