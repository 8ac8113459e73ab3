from datetime import timedelta

from celery import shared_task
from django.db.models import Max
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
    """Keep each device's newest receipt: with one mutation in flight, only it can be replayed."""
    receipts = MutationReceipt.objects.all()
    newest_ids = receipts.values("workshop", "device_id").annotate(newest_id=Max("id"))
    expired_receipts = receipts.filter(created_at__lt=timezone.now() - RETENTION_PERIOD)
    expired_receipts.exclude(id__in=newest_ids.values("newest_id")).delete()
