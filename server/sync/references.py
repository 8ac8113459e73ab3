"""Checks the ids inside records, so that none points outside the workshop or at a deleted row."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from uuid import UUID

from django.db.models import Model
from rest_framework.exceptions import NotFound

from core.models import RevisionedModel
from sync.edits import assign_values
from sync.models import SyncedRecord
from sync.tombstones import unmark_deleted
from sync.writes import WorkshopWrite


def resolve_references(write: WorkshopWrite, records: Iterable[RevisionedModel]) -> None:
    """Raise `NotFound` unless the workshop has everything that `records` refer to.

    A catalog record that was deleted while an offline device came to use it returns as inactive,
    and so do the deleted records that it needs in turn.
    """
    ids_by_model: defaultdict[type[Model], set[UUID]] = defaultdict(set)
    for record in records:
        for reference in record.get_references():
            ids_by_model[reference.model].add(reference.id)
    for model, ids in ids_by_model.items():
        is_live = {"deleted_at__isnull": True} if issubclass(model, SyncedRecord) else {}
        live_rows = model._default_manager.filter(
            workshop_id=write.workshop.id, id__in=ids, **is_live
        )
        missing_ids = ids - set(live_rows.values_list("id", flat=True))
        if missing_ids and issubclass(model, SyncedRecord):
            missing_ids -= restore_as_inactive(write, model, missing_ids)
        if missing_ids:
            raise NotFound(f"The workshop has no {model.__name__} {min(missing_ids)}.")


def restore_as_inactive(
    write: WorkshopWrite, model: type[SyncedRecord], ids: set[UUID]
) -> set[UUID]:
    """Return the ids that were restored."""
    restored_records = list(model._default_manager.filter(workshop=write.workshop, id__in=ids))
    for record in restored_records:
        assign_values(record, {"active": False})
    unmark_deleted(write, restored_records)
    resolve_references(write, restored_records)
    return {record.id for record in restored_records}


def reject_foreign_ids(
    write: WorkshopWrite, model: type[SyncedRecord], ids: Collection[UUID | str]
) -> None:
    """For ids that are only labels: a purged record is accepted, another workshop's is not."""
    if model._default_manager.filter(id__in=ids).exclude(workshop=write.workshop).exists():
        raise NotFound(f"The workshop has no such {model.__name__}.")
