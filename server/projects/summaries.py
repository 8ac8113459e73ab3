from django.db.models import Count, F, Q, Sum

from config import limits
from core.errors import InvalidInputError
from projects.models import Door, Project
from sync.edits import assign_values, find_changed_fields
from sync.writes import WorkshopWrite

THUMBNAIL_COUNT = 4

# Error code, total, maximum and unit.
PROJECT_LIMITS = [
    ("door_limit", "line_count", limits.MAX_DOORS_PER_PROJECT, "door lines"),
    ("piece_limit", "total_piece_count", limits.MAX_PIECES_PER_PROJECT, "pieces"),
    ("amount_limit", "subtotal", limits.MAX_AMOUNT_VND, "VND"),
]


def update_summary(write: WorkshopWrite, project: Project) -> None:
    """Sum the stored doors into the project's list row, and refuse the write past a limit."""
    doors = Door.objects.filter(project=project, deleted_at=None)
    totals = doors.aggregate(
        line_count=Count("id"),
        unpriced_count=Count("id", filter=Q(price=None)),
        door_count=Sum("qty", default=0),
        total_piece_count=Sum("piece_count", default=0),
        subtotal=Sum(F("price") * F("qty"), default=0),
    )
    for code, total_name, maximum, unit in PROJECT_LIMITS:
        if totals[total_name] > maximum:
            raise InvalidInputError(code, f"The project exceeds {maximum} {unit}.")
    elevations = doors.order_by("sort_index", "id").values_list("elevation", flat=True)
    summary = {
        "door_count": totals["door_count"],
        "subtotal": None if totals["unpriced_count"] else totals["subtotal"],
        "thumbnails": list(elevations[:THUMBNAIL_COUNT]),
    }
    if find_changed_fields(project, summary):
        assign_values(project, summary)
        write.save_records([project])
