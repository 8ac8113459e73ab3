"""Each write locks its workshop, so revisions commit in order and a pull never skips one."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from core.errors import ForbiddenError
from core.models import RevisionedModel
from sync.notifications import notify_workshop_sockets
from workshops.models import Workshop


@dataclass(frozen=True)
class Origin:
    """Who made an edit, and when by the server's clock. An empty `device_id` matches no device."""

    device_id: str = ""
    edited_at: datetime = field(default_factory=timezone.now)

    def is_last_editor(self, record: RevisionedModel) -> bool:
        return bool(self.device_id) and record.edit_device_id == self.device_id


@dataclass
class WorkshopWrite:
    workshop: Workshop
    origin: Origin
    has_changes: bool = False

    @property
    def revision(self) -> int:
        return self.workshop.latest_revision

    def claim_revision(self) -> int:
        """Return the revision for a changed row. A write that changes nothing takes none."""
        if not self.has_changes:
            self.has_changes = True
            self.workshop.latest_revision += 1
        return self.revision

    def mark_edited(self, record: RevisionedModel) -> None:
        record.edit_revision = self.claim_revision()
        record.edit_device_id = self.origin.device_id
        record.updated_at = self.origin.edited_at

    def save_records(self, records: Sequence[RevisionedModel]) -> None:
        """Stamp and store records of one model, in at most two queries."""
        if not records:
            return
        for record in records:
            record.revision = self.claim_revision()
        model = type(records[0])
        new_records = [record for record in records if record._state.adding]
        stored_records = [record for record in records if not record._state.adding]
        model._default_manager.bulk_create(new_records)
        model._default_manager.bulk_create(
            stored_records,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=[column.name for column in model._meta.fields if not column.primary_key],
        )


@contextmanager
def begin_write(workshop_id: UUID, origin: Origin | None = None) -> Iterator[WorkshopWrite]:
    """Open a transaction whose changes all get the workshop's next revision."""
    with transaction.atomic():
        try:
            workshop = Workshop.objects.select_for_update(no_key=True).get(id=workshop_id)
        except Workshop.DoesNotExist as error:
            raise ForbiddenError("no_workshop", "The workshop was deleted.") from error
        write = WorkshopWrite(workshop, origin or Origin())
        yield write
        if write.has_changes:
            workshop.save(update_fields=["latest_revision"])
            notify_workshop_sockets(workshop_id)


def get_latest_revision(workshop_id: UUID) -> int:
    revisions = Workshop.objects.filter(id=workshop_id).values_list("latest_revision", flat=True)
    revision = revisions.first()
    if revision is None:
        raise ForbiddenError("no_workshop", "The workshop was deleted.")
    return revision
