from typing import Self
from uuid import UUID

from django.db import models

from core.models import RevisionedModel
from workshops.models import Workshop


class SyncedRecord(RevisionedModel):
    """A record of one workshop. A deleted one has a `Tombstone`, and is kept until the purge."""

    workshop = models.ForeignKey(Workshop, models.CASCADE, related_name="+", db_index=False)
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["workshop", "revision", "id"], name="%(class)s_pull")]

    @classmethod
    def select_live(cls, workshop_id: UUID) -> models.QuerySet[Self]:
        return cls._default_manager.filter(workshop_id=workshop_id, deleted_at=None)

    def update_derived_fields(self) -> None:
        """Set the columns that queries need and that follow from the record's other fields."""


class Tombstone(models.Model):
    """Tells devices about a deletion. Only a restore of the record removes it."""

    workshop = models.ForeignKey(Workshop, models.CASCADE, related_name="+", db_index=False)
    kind = models.TextField()
    record_id = models.UUIDField()
    project_id = models.UUIDField(null=True)
    revision = models.PositiveBigIntegerField()

    class Meta:
        indexes = [models.Index(fields=["workshop", "revision"], name="tombstone_pull")]
        constraints = [
            models.UniqueConstraint(
                name="one_tombstone_per_record", fields=["workshop", "record_id", "kind"]
            )
        ]


class MutationReceipt(models.Model):
    """The reply to an applied mutation, which a replay of that mutation gets again."""

    workshop = models.ForeignKey(Workshop, models.CASCADE, related_name="+", db_index=False)
    mutation_id = models.UUIDField()
    device_id = models.TextField(blank=True)
    reply = models.JSONField()
    created_at = models.DateTimeField(auto_now_add=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_receipt_per_mutation", fields=["workshop", "mutation_id"]
            )
        ]
