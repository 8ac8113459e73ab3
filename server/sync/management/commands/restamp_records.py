import time
from typing import Any

from django.core.management.base import BaseCommand

from sync.pull import select_sources
from sync.writes import begin_write
from workshops.models import Workshop


class Command(BaseCommand):
    help = (
        "Run after restoring a backup. Moves every record past the revisions that devices have "
        "seen, so that they pull the restored data and miss no later write."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        # The clock in milliseconds outruns any workshop's writes, also those after a past restore.
        revision_floor = time.time_ns() // 1_000_000
        workshop_ids = list(Workshop.objects.values_list("id", flat=True))
        for workshop_id in workshop_ids:
            with begin_write(workshop_id) as write:
                write.workshop.latest_revision = max(write.revision, revision_floor)
                for rows in select_sources(workshop_id).values():
                    rows.update(revision=write.claim_revision())
        self.stdout.write(f"Restamped the records of {len(workshop_ids)} workshops.")
