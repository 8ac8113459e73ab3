from config import limits
from core.errors import InvalidInputError
from projects.models import Door, Project
from sync.edits import assign_values, find_changed_fields
from sync.writes import WorkshopWrite

THUMBNAIL_COUNT = 4


def check_total(total: int, maximum: int, *, code: str, unit: str) -> None:
    if total > maximum:
        raise InvalidInputError(code, f"The project exceeds {maximum} {unit}.")


def update_summary(write: WorkshopWrite, project: Project) -> None:
    """Sum the stored doors into the project's list row, and refuse the write past a limit."""
    doors = Door.objects.filter(project_id=project.id, deleted_at=None)
    lines = list(doors.values_list("qty", "piece_count", "price"))
    piece_count = sum(piece_count for _, piece_count, _ in lines)
    subtotal = sum(qty * (price or 0) for qty, _, price in lines)
    check_total(len(lines), limits.MAX_DOORS_PER_PROJECT, code="door_limit", unit="door lines")
    check_total(piece_count, limits.MAX_PIECES_PER_PROJECT, code="piece_limit", unit="pieces")
    check_total(subtotal, limits.MAX_AMOUNT_VND, code="amount_limit", unit="VND")
    elevations = doors.order_by("sort_index", "id").values_list("elevation", flat=True)
    summary = {
        "door_count": sum(qty for qty, _, _ in lines),
        "subtotal": None if any(price is None for _, _, price in lines) else subtotal,
        "thumbnails": list(elevations[:THUMBNAIL_COUNT]),
    }
    if changed_fields := find_changed_fields(project, summary):
        assign_values(project, summary)
        project.revision = write.claim_revision()
        project.save(update_fields=[*changed_fields, "revision"])
