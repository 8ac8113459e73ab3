"""The catalog. JSON columns hold their values as the API returns them, in camelCase."""

from collections.abc import Iterator
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models

from config import limits
from core.models import Reference
from sync.models import SyncedRecord
from workshops.models import get_upload_references


class ReferringRecord(SyncedRecord):
    """A record whose references are stored, so that one query finds what uses a catalog record."""

    referenced_ids = ArrayField(models.UUIDField())

    class Meta(SyncedRecord.Meta):
        abstract = True

    def update_derived_fields(self) -> None:
        self.referenced_ids = sorted({reference.id for reference in self.get_references()})


class CatalogRecord(SyncedRecord):
    name = models.TextField()
    active = models.BooleanField()

    class Meta(SyncedRecord.Meta):
        abstract = True


class ProfileSystem(CatalogRecord):
    class Material(models.TextChoices):
        ALUMINUM = "aluminum"
        UPVC = "upvc"

    kind = "systems"

    material = models.TextField(choices=Material)
    constants = models.JSONField()
    colors = models.JSONField()
    source = models.TextField(blank=True)


class Profile(CatalogRecord):
    class Material(models.TextChoices):
        ALUMINUM = "aluminum"
        UPVC = "upvc"
        STEEL = "steel"

    class PriceMode(models.TextChoices):
        PER_KG = "perKg"
        PER_BAR = "perBar"

    kind = "profiles"

    system = models.ForeignKey(ProfileSystem, models.RESTRICT, related_name="+")
    code = models.TextField(blank=True)
    material = models.TextField(choices=Material)
    stock_length_mm = models.PositiveIntegerField()
    kg_per_m = models.DecimalField(max_digits=12, decimal_places=3, null=True)
    price_mode = models.TextField(choices=PriceMode)
    price = models.PositiveBigIntegerField(null=True)

    class Meta(CatalogRecord.Meta):
        constraints = [
            models.CheckConstraint(
                name="profile_values_in_range",
                condition=models.Q(
                    stock_length_mm__range=(1, limits.MAX_STOCK_LENGTH_MM),
                    kg_per_m__gte=0,
                    price__lte=limits.MAX_AMOUNT_VND,
                ),
            )
        ]

    def get_references(self) -> Iterator[Reference]:
        yield Reference(ProfileSystem, self.system_id)


class GlassType(CatalogRecord):
    kind = "glassTypes"

    thickness_mm = models.DecimalField(max_digits=12, decimal_places=3, null=True)
    price_per_m2 = models.PositiveBigIntegerField(null=True)


class Accessory(CatalogRecord):
    kind = "accessories"

    unit = models.TextField(blank=True)
    unit_price = models.PositiveBigIntegerField(null=True)


class AccessorySet(CatalogRecord, ReferringRecord):
    kind = "accessorySets"

    items = models.JSONField()

    def get_references(self) -> Iterator[Reference]:
        for item in self.items:
            yield Reference(Accessory, UUID(item["accessoryId"]))


MODEL_BY_RULE_KIND: dict[str, type[CatalogRecord]] = {
    "profile": Profile,
    "glass": GlassType,
    "accessory": Accessory,
}


class DoorModel(CatalogRecord, ReferringRecord):
    class Type(models.TextChoices):
        SWING = "swing"
        SLIDING = "sliding"
        WINDOW = "window"
        FIXED = "fixed"

    kind = "models"

    system = models.ForeignKey(ProfileSystem, models.RESTRICT, related_name="+")
    type = models.TextField(choices=Type)
    panels = models.PositiveIntegerField()
    min_w = models.PositiveIntegerField()
    max_w = models.PositiveIntegerField()
    min_h = models.PositiveIntegerField()
    max_h = models.PositiveIntegerField()
    image_uri = models.TextField(null=True)  # noqa: DJ001
    sort_index = models.IntegerField()
    parameters = models.JSONField()
    variables = models.JSONField()
    layout = models.JSONField()
    default_accessory_set = models.ForeignKey(
        AccessorySet, models.RESTRICT, null=True, related_name="+"
    )
    rules = models.JSONField()

    class Meta(CatalogRecord.Meta):
        constraints = [
            models.CheckConstraint(
                name="model_ranges_are_ordered",
                condition=models.Q(min_w__lte=models.F("max_w"), min_h__lte=models.F("max_h")),
            )
        ]

    def get_references(self) -> Iterator[Reference]:
        yield Reference(ProfileSystem, self.system_id)
        yield from get_upload_references(self.image_uri)
        if self.default_accessory_set_id:
            yield Reference(AccessorySet, self.default_accessory_set_id)
        for rule in self.rules:
            if rule["refId"]:
                yield Reference(MODEL_BY_RULE_KIND[rule["kind"]], UUID(rule["refId"]))


# Each model refers only to those before it.
CATALOG_MODELS: list[type[CatalogRecord]] = [
    ProfileSystem,
    Profile,
    GlassType,
    Accessory,
    AccessorySet,
    DoorModel,
]
