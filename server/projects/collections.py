from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import NotFound

from core.errors import ConflictError
from projects import serializers
from projects.models import PROJECT_CONTENT_MODELS, Door, Project
from projects.summaries import update_summary
from sync.collections import DeletableCollection, Scope, get_record
from sync.edits import EditResult
from sync.references import resolve_references
from sync.tombstones import mark_deleted
from sync.writes import WorkshopWrite


def get_live_project(write: WorkshopWrite, project_id: UUID) -> Project:
    project = get_record(write, Project, project_id, scope={})
    if project.deleted_at:
        raise ConflictError("deleted", f"Project {project_id} is deleted.")
    return project


def check_project_ids(records: Iterable[dict[str, Any]], project: Project) -> None:
    for record in records:
        if record["project_id"] != project.id:
            raise NotFound(f"projectId {record['project_id']} is not the project of the route.")


class ProjectCollection(DeletableCollection[Project]):
    def restore_deleted_record(self, write: WorkshopWrite, record: Project) -> None:
        """Stamp the contents too, because devices dropped them with the project's tombstone."""
        super().restore_deleted_record(write, record)
        for model in PROJECT_CONTENT_MODELS:
            model.select_live(write.workshop.id).filter(project=record).update(
                revision=write.revision
            )
        resolve_references(write, Door.select_live(write.workshop.id).filter(project=record))


class DoorCollection(DeletableCollection[Door]):
    def select_records(self, workshop_id: UUID, scope: Scope) -> QuerySet[Door]:
        get_object_or_404(Project.select_live(workshop_id), id=scope["project_id"])
        return super().select_records(workshop_id, scope).order_by("sort_index", "id")

    def save_edits(
        self, write: WorkshopWrite, edits: list[dict[str, Any]], scope: Scope
    ) -> EditResult[Door]:
        project = get_live_project(write, scope["project_id"])
        check_project_ids(edits, project)
        result = super().save_edits(write, edits, scope)
        update_summary(write, project)
        return result

    def delete_live_record(self, write: WorkshopWrite, record: Door) -> None:
        # Under a deleted project the door must expire with it, before the catalog that it freed.
        mark_deleted(write, [record], deleted_at=record.project.deleted_at)
        update_summary(write, record.project)

    def restore_deleted_record(self, write: WorkshopWrite, record: Door) -> None:
        project = get_live_project(write, record.project_id)
        super().restore_deleted_record(write, record)
        update_summary(write, project)


PROJECTS = ProjectCollection(
    Project, serializers.ProjectInputSerializer, serializers.ProjectSerializer
)
DOORS = DoorCollection(Door, serializers.DoorInputSerializer, serializers.DoorSerializer)
