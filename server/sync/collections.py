"""A collection ties one kind of record to its serializers and to its rules for writing."""

from abc import ABC, abstractmethod
from collections.abc import Collection as SizedIterable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from django.db.models import QuerySet
from rest_framework.exceptions import NotFound

from core.errors import ConflictError
from core.serializers import ApiSerializer
from sync.edits import EditResult, RecordT, apply_edits
from sync.models import SyncedRecord
from sync.references import resolve_references
from sync.tombstones import mark_deleted, select_tombstones, unmark_deleted
from sync.writes import WorkshopWrite

SyncedT = TypeVar("SyncedT", bound=SyncedRecord)

# The column values that a nested route fixes, such as {"project_id": …}.
Scope = dict[str, UUID]


@dataclass(frozen=True)
class Collection(ABC, Generic[RecordT]):
    model: type[RecordT]
    input_serializer: type[ApiSerializer]
    record_serializer: type[ApiSerializer]

    @abstractmethod
    def select_records(self, workshop_id: UUID, scope: Scope) -> QuerySet[RecordT]: ...

    @abstractmethod
    def save_edits(
        self, write: WorkshopWrite, edits: list[dict[str, Any]], scope: Scope
    ) -> EditResult[RecordT]: ...


class DeletableCollection(Collection[SyncedT]):
    def select_records(self, workshop_id: UUID, scope: Scope) -> QuerySet[SyncedT]:
        return self.model.select_live(workshop_id).filter(**scope).order_by("id")

    def save_edits(
        self, write: WorkshopWrite, edits: list[dict[str, Any]], scope: Scope
    ) -> EditResult[SyncedT]:
        ids = [edit["id"] for edit in edits]
        stored_records = load_records(write, self.model, ids, scope)
        live_ids = {record.id for record in stored_records.values() if not record.deleted_at}
        # A purged record has a tombstone and no row.
        other_ids = set(ids) - live_ids
        if other_ids and select_tombstones(write, self.model, other_ids).exists():
            raise ConflictError("deleted", f"An edited {self.model.__name__} is deleted.")
        result = apply_edits(write, self.model, edits, stored_records=stored_records)
        store_records(write, result.changed_records)
        return result

    def delete_record(self, write: WorkshopWrite, record_id: UUID, scope: Scope) -> None:
        if not select_tombstones(write, self.model, [record_id]).exists():
            self.delete_live_record(write, get_record(write, self.model, record_id, scope))

    def restore_record(self, write: WorkshopWrite, record_id: UUID, scope: Scope) -> None:
        record = get_record(write, self.model, record_id, scope)
        if record.deleted_at:
            self.restore_deleted_record(write, record)

    def delete_live_record(self, write: WorkshopWrite, record: SyncedT) -> None:
        mark_deleted(write, [record])

    def restore_deleted_record(self, write: WorkshopWrite, record: SyncedT) -> None:
        unmark_deleted(write, [record])
        resolve_references(write, [record])


def load_records(
    write: WorkshopWrite, model: type[SyncedT], ids: SizedIterable[UUID], scope: Scope
) -> dict[UUID, SyncedT]:
    """Return the stored records among `ids`. One outside the workshop or `scope` is a 404."""
    records = {record.id: record for record in model._default_manager.filter(id__in=ids)}
    expected_values = {"workshop_id": write.workshop.id, **scope}
    for record in records.values():
        if any(getattr(record, name) != value for name, value in expected_values.items()):
            raise NotFound(f"The workshop has no {model.__name__} {record.id}.")
    return records


def get_record(
    write: WorkshopWrite, model: type[SyncedT], record_id: UUID, scope: Scope
) -> SyncedT:
    record = load_records(write, model, [record_id], scope).get(record_id)
    if record is None:
        raise NotFound(f"The workshop has no {model.__name__} {record_id}.")
    return record


def store_records(write: WorkshopWrite, records: list[SyncedT]) -> None:
    resolve_references(write, records)
    for record in records:
        record.update_derived_fields()
    write.save_records(records)
