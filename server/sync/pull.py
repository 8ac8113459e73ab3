"""Pages through a workshop's changes in the order of `(revision, id)`."""

from collections import defaultdict
from typing import Any, NamedTuple
from uuid import UUID

from django.conf import settings
from django.db.models import F, Q, QuerySet, Value

from catalog.models import CATALOG_MODELS
from projects.models import PROJECT_CONTENT_MODELS, Project
from sync.models import SyncedRecord, Tombstone
from sync.rows import select_reply_rows
from sync.writes import get_latest_revision
from workshops.models import Workshop

INDEX_MODELS: list[type[SyncedRecord]] = [*CATALOG_MODELS, Project]
RECORD_MODELS: list[type[SyncedRecord]] = [*INDEX_MODELS, *PROJECT_CONTENT_MODELS]
TOMBSTONES = "tombstones"


class Cursor(NamedTuple):
    revision: int
    id: UUID


def select_sources(
    workshop_id: UUID, *, scope: str = "all", project_id: UUID | None = None
) -> dict[str, QuerySet[Any]]:
    """Return the rows that a pull covers by array name, each with its id as `record_key`."""
    sources: dict[str, QuerySet[Any]] = {}
    tombstones = Tombstone.objects.filter(workshop_id=workshop_id)
    contents = {model.kind: model.select_live(workshop_id) for model in PROJECT_CONTENT_MODELS}
    if project_id:
        sources |= {kind: rows.filter(project_id=project_id) for kind, rows in contents.items()}
        tombstones = tombstones.filter(project_id=project_id)
    else:
        sources[Workshop.kind] = Workshop.objects.filter(id=workshop_id)
        sources |= {model.kind: model.select_live(workshop_id) for model in INDEX_MODELS}
        if scope == "all":
            sources |= contents
        else:
            tombstones = tombstones.filter(project_id=None)
    sources = {kind: rows.annotate(record_key=F("id")) for kind, rows in sources.items()}
    return sources | {TOMBSTONES: tombstones.annotate(record_key=F("record_id"))}


def find_changes(
    sources: dict[str, QuerySet[Any]], condition: Q, limit: int
) -> list[tuple[int, UUID, str]]:
    """Return `(revision, id, source name)` rows, in one statement so as to see whole writes."""
    first_query, *other_queries = (
        rows.filter(condition)
        .annotate(source_name=Value(name))
        .values_list("revision", "record_key", "source_name")
        .order_by("revision", "record_key")[:limit]
        for name, rows in sources.items()
    )
    changes = first_query.union(*other_queries, all=True)
    return list(changes.order_by("revision", "record_key")[:limit])


def pull_changes(
    *,
    workshop_id: UUID,
    since_revision: int,
    cursor: Cursor | None = None,
    scope: str,
    project_id: UUID | None = None,
) -> dict[str, Any]:
    """Return one page. After the last page, the device has every change up to its `revision`."""
    # Read first: a write that commits later is at worst delivered twice, and never skipped.
    revision = get_latest_revision(workshop_id)
    page: dict[str, Any] = {model.kind: [] for model in RECORD_MODELS}
    page |= {"revision": revision, "next_cursor": None, Workshop.kind: None, TOMBSTONES: []}
    if since_revision >= revision:
        return page

    condition = Q(revision__gt=since_revision)
    if cursor:
        condition &= Q(revision__gte=cursor.revision)
        condition &= Q(revision__gt=cursor.revision) | Q(record_key__gt=cursor.id)
    sources = select_sources(workshop_id, scope=scope, project_id=project_id)
    changes = find_changes(sources, condition, settings.SYNC_PAGE_SIZE + 1)
    if len(changes) > settings.SYNC_PAGE_SIZE:
        changes.pop()
        page["next_cursor"] = Cursor(*changes[-1][:2])

    ids_by_source = defaultdict(list)
    for _, record_id, name in changes:
        ids_by_source[name].append(record_id)
    for name, ids in ids_by_source.items():
        rows = sources[name].filter(record_key__in=ids).order_by("revision", "record_key")
        page[name] = rows.first() if name == Workshop.kind else list(select_reply_rows(rows))
    return page
