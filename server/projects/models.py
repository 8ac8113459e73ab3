"""Projects and their contents. JSON columns hold their values as the API returns them."""

from collections.abc import Iterator
from typing import Self
from uuid import UUID

from django.db import models

from catalog.models import Accessory, AccessorySet, DoorModel, GlassType, Profile, ReferringRecord
from config import limits
from core.models import Reference
from sync.models import SyncedRecord
from workshops.models import get_upload_references


class Project(SyncedRecord):
    class Status(models.TextChoices):
        DRAFT = "draft"
        QUOTED = "quoted"
        IN_PRODUCTION = "inProduction"
        DONE = "done"

    kind = "projects"

    name = models.TextField()
    client = models.TextField(blank=True)
    client_phone = models.TextField(blank=True)
    note = models.TextField(blank=True)
    margin_pct = models.DecimalField(max_digits=6, decimal_places=2)
    status = models.TextField(choices=Status, default=Status.DRAFT)
    vat_on = models.BooleanField()
    discount = models.JSONField(null=True)
    extra_charges = models.JSONField()
    # The list row, summed from the doors by `update_summary`.
    door_count = models.PositiveIntegerField(default=0)
    subtotal = models.PositiveBigIntegerField(null=True, default=0)
    thumbnails = models.JSONField(default=list)

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.CheckConstraint(
                name="project_values_in_range",
                condition=models.Q(
                    margin_pct__range=(0, limits.MAX_MARKUP_PCT),
                    subtotal__lte=limits.MAX_AMOUNT_VND,
                ),
            )
        ]


class ProjectContent(SyncedRecord):
    """A record that is hidden while its project is deleted."""

    project = models.ForeignKey(Project, models.CASCADE, related_name="+")

    class Meta(SyncedRecord.Meta):
        abstract = True

    @classmethod
    def select_live(cls, workshop_id: UUID) -> models.QuerySet[Self]:
        return super().select_live(workshop_id).filter(project__deleted_at=None)


class Door(ProjectContent, ReferringRecord):
    class HingeSide(models.TextChoices):
        LEFT = "left"
        RIGHT = "right"

    kind = "doors"
    result_fields = frozenset(
        ["parts", "panes", "accessories", "elevation", "snapshot", "computed_at", "cost", "price"]
    )
    # The inputs that the parts, panes, accessories and elevation are calculated from.
    calculation_fields = frozenset(
        [
            "model_id",
            "width_mm",
            "height_mm",
            "glass_type_id",
            "color",
            "parameters",
            "accessory_set_id",
            "hinge_side",
            "opens_inward",
        ]
    )

    sort_index = models.IntegerField()
    label = models.TextField(blank=True)
    model = models.ForeignKey(DoorModel, models.RESTRICT, related_name="+")
    width_mm = models.PositiveIntegerField()
    height_mm = models.PositiveIntegerField()
    qty = models.PositiveIntegerField()
    glass_type = models.ForeignKey(GlassType, models.RESTRICT, null=True, related_name="+")
    color = models.TextField(blank=True)
    parameters = models.JSONField()
    accessory_set = models.ForeignKey(AccessorySet, models.RESTRICT, null=True, related_name="+")
    hinge_side = models.TextField(choices=HingeSide)
    opens_inward = models.BooleanField()
    note = models.TextField(blank=True)
    price_override = models.JSONField(null=True)

    parts = models.JSONField()
    panes = models.JSONField()
    accessories = models.JSONField()
    elevation = models.JSONField()
    snapshot = models.JSONField()
    computed_at = models.DateTimeField()
    cost = models.PositiveBigIntegerField(null=True)
    price = models.PositiveBigIntegerField(null=True)
    # The profile pieces of all `qty` sets.
    piece_count = models.PositiveBigIntegerField()

    class Meta(ProjectContent.Meta):
        constraints = [
            models.CheckConstraint(
                name="door_values_in_range",
                condition=models.Q(
                    width_mm__range=(limits.MIN_DOOR_SIZE_MM, limits.MAX_DOOR_SIZE_MM),
                    height_mm__range=(limits.MIN_DOOR_SIZE_MM, limits.MAX_DOOR_SIZE_MM),
                    qty__range=(1, limits.MAX_DOOR_QUANTITY),
                    cost__lte=limits.MAX_AMOUNT_VND,
                    price__lte=limits.MAX_AMOUNT_VND,
                ),
            )
        ]

    def update_derived_fields(self) -> None:
        super().update_derived_fields()
        self.piece_count = self.qty * sum(part["count"] for part in self.parts)

    def get_references(self) -> Iterator[Reference]:
        yield Reference(DoorModel, self.model_id)
        if self.glass_type_id:
            yield Reference(GlassType, self.glass_type_id)
        if self.accessory_set_id:
            yield Reference(AccessorySet, self.accessory_set_id)
        for model, items, key in [
            (Profile, self.parts, "profileId"),
            (Profile, self.snapshot["profiles"], "id"),
            (GlassType, self.panes, "glassTypeId"),
            (GlassType, self.snapshot["glassTypes"], "id"),
            (Accessory, self.accessories, "accessoryId"),
            (Accessory, self.snapshot["accessorySetItems"], "accessoryId"),
        ]:
            yield from (Reference(model, UUID(item[key])) for item in items if item[key])


class CutPlan(ProjectContent):
    kind = "cutPlans"

    # Not foreign keys: a plan outlives a purged profile, and precedes the plan that it continues.
    profile_id = models.UUIDField()
    continues_plan_id = models.UUIDField(null=True)
    color = models.TextField(blank=True)
    sequence = models.PositiveIntegerField()
    stock_length_mm = models.PositiveIntegerField()
    kerf_mm = models.PositiveIntegerField()
    end_trim_mm = models.PositiveIntegerField()
    bars = models.JSONField()
    oversize_pieces = models.JSONField()
    lower_bound_bar_count = models.PositiveIntegerField()
    yield_pct = models.FloatField()
    created_at = models.DateTimeField()


class CutMark(ProjectContent):
    kind = "cutMarks"

    plan = models.ForeignKey(CutPlan, models.CASCADE, related_name="+", db_index=False)
    bar_index = models.PositiveIntegerField()
    is_cut = models.BooleanField()

    class Meta(ProjectContent.Meta):
        constraints = [
            models.UniqueConstraint(name="one_mark_per_bar", fields=["plan", "bar_index"])
        ]

    @property
    def key(self) -> str:
        return f"{self.plan_id}:{self.bar_index}"


class QuoteRevision(ProjectContent):
    kind = "quoteRevisions"

    number = models.TextField()
    language = models.TextField()
    created_at = models.DateTimeField()
    content = models.JSONField()

    def get_references(self) -> Iterator[Reference]:
        yield from get_upload_references(self.content["workshop"]["logoUri"])


PROJECT_CONTENT_MODELS: list[type[ProjectContent]] = [Door, CutPlan, CutMark, QuoteRevision]
