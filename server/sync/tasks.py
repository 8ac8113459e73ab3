from datetime import timedelta

from celery import shared_task
from django.db.models import Exists, OuterRef
from django.utils import timezone

from catalog.models import CATALOG_MODELS
from projects.models import Door, Project
from sync.models import MutationReceipt, SyncedRecord
from sync.writes import begin_write

RETENTION_PERIOD = timedelta(days=30)

# A record in use cannot be deleted, so whatever refers to a record expires no later than it.
PURGE_ORDER: list[type[SyncedRecord]] = [Door, Project, *reversed(CATALOG_MODELS)]


@shared_task
def purge_deleted_records() -> None:
    """Remove the rows that were deleted over 30 days ago. Their tombstones stay."""
    cutoff = timezone.now() - RETENTION_PERIOD
    expired_rows = [model._default_manager.filter(deleted_at__lt=cutoff) for model in PURGE_ORDER]
    workshop_ids = {row.workshop_id for rows in expired_rows for row in rows.only("workshop_id")}
    for workshop_id in workshop_ids:
        # The lock keeps a restore from running between the steps.
        with begin_write(workshop_id):
            for rows in expired_rows:
                rows.filter(workshop_id=workshop_id).delete()


@shared_task
def purge_mutation_receipts() -> None:
    """Remove old receipts, except those of each device's last day, which it may still replay."""
    later_receipts = MutationReceipt.objects.filter(
        workshop=OuterRef("workshop"),
        device_id=OuterRef("device_id"),
        created_at__gt=OuterRef("created_at") + timedelta(days=1),
    )
    cutoff = timezone.now() - RETENTION_PERIOD
    MutationReceipt.objects.filter(Exists(later_receipts), created_at__lt=cutoff).delete()
