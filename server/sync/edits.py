"""Last write wins, per record."""

from collections.abc import Mapping
from copy import copy
from dataclasses import dataclass, field
from typing import Any, Generic, Literal, TypeVar
from uuid import UUID

from core.models import RevisionedModel
from sync.writes import WorkshopWrite

RecordT = TypeVar("RecordT", bound=RevisionedModel)


@dataclass(frozen=True)
class Conflict:
    id: UUID
    winner: Literal["sent", "stored"]
    sent: dict[str, Any]
    stored: RevisionedModel


@dataclass
class EditResult(Generic[RecordT]):
    # The current version of each edited record, whichever side won.
    records: list[RecordT] = field(default_factory=list)
    changed_records: list[RecordT] = field(default_factory=list)
    conflicts: list[Conflict] = field(default_factory=list)


def find_changed_fields(record: RevisionedModel, values: Mapping[str, Any]) -> set[str]:
    return {name for name, value in values.items() if getattr(record, name) != value}


def assign_values(record: RevisionedModel, values: Mapping[str, Any]) -> None:
    for name, value in values.items():
        setattr(record, name, value)


def apply_edits(
    write: WorkshopWrite,
    model: type[RecordT],
    edits: list[dict[str, Any]],
    *,
    stored_records: Mapping[UUID, RecordT],
) -> EditResult[RecordT]:
    """Apply validated edits in memory. The caller stores `changed_records`."""
    result = EditResult[RecordT]()
    for edit in edits:
        values = dict(edit)
        base_revision = values.pop("base_revision", None) or 0
        record = stored_records.get(values["id"])
        if record is None:
            record = model(**values, workshop=write.workshop)
            write.mark_edited(record)
            result.changed_records.append(record)
        elif changed_fields := find_changed_fields(record, values):
            changes_inputs = bool(changed_fields - model.result_fields)
            conflict = (
                find_conflict(write, record, values, base_revision) if changes_inputs else None
            )
            if conflict:
                result.conflicts.append(conflict)
            if conflict is None or conflict.winner == "sent":
                assign_values(record, values)
                if changes_inputs:
                    write.mark_edited(record)
                result.changed_records.append(record)
        result.records.append(record)
    return result


def find_conflict(
    write: WorkshopWrite, record: RevisionedModel, values: dict[str, Any], base_revision: int
) -> Conflict | None:
    """An edit conflicts when another device has changed the inputs since `base_revision`."""
    if record.edit_revision <= base_revision or write.origin.is_last_editor(record):
        return None
    is_later = write.origin.edited_at >= record.updated_at
    return Conflict(record.id, "sent" if is_later else "stored", sent=values, stored=copy(record))
