from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from rest_framework.exceptions import NotFound

from sync.collections import Collection, Scope
from sync.edits import EditResult, apply_edits
from sync.references import resolve_references
from sync.writes import WorkshopWrite
from workshops.models import Workshop
from workshops.serializers import WorkshopInputSerializer, WorkshopSerializer


class SettingsCollection(Collection[Workshop]):
    """One record, which is the workshop's own row."""

    def select_records(self, workshop_id: UUID, scope: Scope) -> QuerySet[Workshop]:
        return Workshop.objects.filter(id=workshop_id)

    def save_edits(
        self, write: WorkshopWrite, edits: list[dict[str, Any]], scope: Scope
    ) -> EditResult[Workshop]:
        workshop = write.workshop
        if any(edit["id"] != workshop.id for edit in edits):
            raise NotFound("The id is not that of the caller's workshop.")
        result = apply_edits(write, Workshop, edits, stored_records={workshop.id: workshop})
        resolve_references(write, result.changed_records)
        write.save_records(result.changed_records)
        return result


SETTINGS = SettingsCollection(Workshop, WorkshopInputSerializer, WorkshopSerializer)
