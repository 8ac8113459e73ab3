from collections.abc import Iterator
from uuid import UUID, uuid4

from django.conf import settings
from django.db import models

from config import limits
from core.fields import UPLOAD_URI_PREFIX
from core.models import Reference, RevisionedModel


class Workshop(RevisionedModel):
    """A tenant. The row is also its settings record, and the lock that orders its writes."""

    kind = "workshop"

    # The revision of the newest change to any record. `revision` covers the settings alone.
    latest_revision = models.PositiveBigIntegerField()
    invite_code = models.TextField(unique=True)
    name = models.TextField()
    currency = models.TextField(default="VND")
    kerf_mm = models.PositiveIntegerField()
    end_trim_mm = models.PositiveIntegerField(default=0)
    waste_pct = models.DecimalField(max_digits=6, decimal_places=2, default=0)
    default_margin_pct = models.DecimalField(max_digits=6, decimal_places=2, default=20)
    labour_per_m2 = models.PositiveBigIntegerField(default=0)
    vat_pct = models.DecimalField(max_digits=6, decimal_places=2, default=8)
    address = models.TextField(blank=True)
    phone = models.TextField(blank=True)
    bank_details = models.TextField(blank=True)
    quote_terms = models.TextField(blank=True)
    quote_validity_days = models.PositiveIntegerField(default=7)
    logo_uri = models.TextField(null=True)  # noqa: DJ001

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="workshop_values_in_range",
                condition=models.Q(
                    kerf_mm__lte=limits.MAX_KERF_MM,
                    end_trim_mm__lte=limits.MAX_END_TRIM_MM,
                    waste_pct__range=(0, limits.MAX_MARKUP_PCT),
                    default_margin_pct__range=(0, limits.MAX_MARKUP_PCT),
                    labour_per_m2__lte=limits.MAX_AMOUNT_VND,
                    vat_pct__range=(0, 100),
                ),
            )
        ]

    def get_references(self) -> Iterator[Reference]:
        yield from get_upload_references(self.logo_uri)


class Member(models.Model):
    class Role(models.TextChoices):
        OWNER = "owner"
        MEMBER = "member"

    id = models.UUIDField(primary_key=True, default=uuid4)
    workshop = models.ForeignKey(Workshop, models.CASCADE, related_name="members")
    user = models.OneToOneField(settings.AUTH_USER_MODEL, models.CASCADE, related_name="membership")
    role = models.TextField(choices=Role)
    joined_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_owner_per_workshop", fields=["workshop"], condition=models.Q(role="owner")
            )
        ]


class Upload(models.Model):
    """An immutable image. The row outlives a deleted workshop until its file is deleted too."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    workshop = models.ForeignKey(Workshop, models.SET_NULL, null=True, related_name="uploads")
    file = models.FileField(upload_to="uploads")
    content_type = models.TextField()

    @property
    def uri(self) -> str:
        return f"{UPLOAD_URI_PREFIX}{self.id}"


def get_upload_references(uri: str | None) -> Iterator[Reference]:
    if uri is not None:
        yield Reference(Upload, UUID(uri.removeprefix(UPLOAD_URI_PREFIX)))
