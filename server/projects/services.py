"""Writes to a project's contents that are not edits, and so never conflict."""

from collections.abc import Collection
from typing import Any, TypeVar
from uuid import UUID, uuid4

from rest_framework.exceptions import NotFound

from catalog.models import Profile
from projects.collections import check_project_ids, get_live_project
from projects.models import CutMark, CutPlan, Door, Project, ProjectContent, QuoteRevision
from projects.summaries import update_summary
from sync.collections import get_record, load_records, store_records
from sync.edits import apply_edits, assign_values, find_changed_fields
from sync.references import reject_foreign_ids
from sync.writes import WorkshopWrite

ContentT = TypeVar("ContentT", bound=ProjectContent)
Values = list[dict[str, Any]]


def save_door_results(write: WorkshopWrite, project_id: UUID, records: Values) -> list[Door]:
    """Store each result whose door still has the inputs that it was calculated from."""
    project = get_record(write, Project, project_id, scope={})
    check_project_ids(records, project)
    return update_doors(write, project, records, Door.calculation_fields, Door.result_fields)


def save_door_prices(write: WorkshopWrite, project_id: UUID, records: Values) -> list[Door]:
    """Store each cost and price whose door still has the result that it was derived from."""
    project = get_record(write, Project, project_id, scope={})
    return update_doors(write, project, records, ["computed_at"], ["cost", "price"])


def update_doors(
    write: WorkshopWrite,
    project: Project,
    records: Values,
    matching_fields: Collection[str],
    written_fields: Collection[str],
) -> list[Door]:
    """Return the current version of the listed doors, except deleted and unknown ones."""
    values_by_id = {values["id"]: values for values in records}
    stored_doors = load_records(write, Door, values_by_id, {"project_id": project.id})
    if project.deleted_at:
        return []
    doors = [door for door in stored_doors.values() if not door.deleted_at]
    changed_doors = []
    for door in doors:
        values = values_by_id[door.id]
        changed_fields = find_changed_fields(door, values)
        if changed_fields.isdisjoint(matching_fields) and changed_fields & set(written_fields):
            assign_values(door, {name: values[name] for name in written_fields})
            changed_doors.append(door)
    store_records(write, changed_doors)
    update_summary(write, project)
    return doors


def add_immutable_records(
    write: WorkshopWrite, model: type[ContentT], project: Project, records: Values
) -> list[ContentT]:
    """Store the records that are new, and return the stored version of all."""
    check_project_ids(records, project)
    ids = [values["id"] for values in records]
    stored_records = load_records(write, model, ids, {"project_id": project.id})
    new_values = [values for values in records if values["id"] not in stored_records]
    new_records = apply_edits(write, model, new_values, stored_records={}).records
    store_records(write, new_records)
    stored_records |= {record.id: record for record in new_records}
    return [stored_records[record_id] for record_id in ids]


def save_cut_plans(write: WorkshopWrite, project_id: UUID, records: Values) -> list[CutPlan]:
    project = get_live_project(write, project_id)
    pieces = [piece for plan in records for bar in plan["bars"] for piece in bar["pieces"]]
    pieces += [piece for plan in records for piece in plan["oversize_pieces"]]
    reject_foreign_ids(write, Door, {piece["doorId"] for piece in pieces})
    reject_foreign_ids(write, Profile, {plan["profile_id"] for plan in records})
    reject_foreign_ids(write, CutPlan, {plan["continues_plan_id"] for plan in records} - {None})
    return add_immutable_records(write, CutPlan, project, records)


def save_quote_revisions(
    write: WorkshopWrite, project_id: UUID, records: Values
) -> list[QuoteRevision]:
    project = get_live_project(write, project_id)
    quote_revisions = add_immutable_records(write, QuoteRevision, project, records)
    if write.has_changes and project.status == Project.Status.DRAFT:
        project.status = Project.Status.QUOTED
        write.save_records([project])
    return quote_revisions


def save_cut_marks(write: WorkshopWrite, project_id: UUID, records: Values) -> list[CutMark]:
    project = get_live_project(write, project_id)
    is_cut_by_bar = {(mark["plan_id"], mark["bar_index"]): mark["is_cut"] for mark in records}
    plan_ids = {plan_id for plan_id, _ in is_cut_by_bar}
    if CutPlan.objects.filter(project=project, id__in=plan_ids).count() < len(plan_ids):
        raise NotFound("A planId is not a plan of the project.")
    stored_marks = CutMark.objects.filter(
        plan_id__in=plan_ids, bar_index__in={bar_index for _, bar_index in is_cut_by_bar}
    )
    marks = {(mark.plan_id, mark.bar_index): mark for mark in stored_marks}
    changed_marks = []
    for (plan_id, bar_index), is_cut in is_cut_by_bar.items():
        mark = marks.get((plan_id, bar_index))
        if mark is None:
            mark = marks[plan_id, bar_index] = CutMark(
                id=uuid4(),
                workshop=write.workshop,
                project=project,
                plan_id=plan_id,
                bar_index=bar_index,
            )
        elif is_superseded(write, mark):
            continue
        mark.is_cut = is_cut
        write.mark_edited(mark)
        changed_marks.append(mark)
    write.save_records(changed_marks)
    return [marks[bar] for bar in is_cut_by_bar]


def is_superseded(write: WorkshopWrite, mark: CutMark) -> bool:
    """Whether another device marked or unmarked the bar later than this write's user did."""
    return mark.updated_at > write.origin.edited_at and not write.origin.is_last_editor(mark)
