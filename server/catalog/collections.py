from collections.abc import Sequence
from typing import TypeVar

from catalog import serializers
from catalog.models import (
    Accessory,
    AccessorySet,
    CatalogRecord,
    DoorModel,
    GlassType,
    Profile,
    ProfileSystem,
    ReferringRecord,
)
from core.errors import ConflictError
from projects.models import Door
from sync.collections import DeletableCollection
from sync.references import resolve_references
from sync.tombstones import mark_deleted, unmark_deleted
from sync.writes import WorkshopWrite

CatalogT = TypeVar("CatalogT", bound=CatalogRecord)

REFERRING_MODELS: list[type[ReferringRecord]] = [Door, DoorModel, AccessorySet]


def reject_if_in_use(write: WorkshopWrite, records: Sequence[CatalogRecord]) -> None:
    """Raise `in_use` if a live record, other than `records` themselves, refers to one of them."""
    ids = [record.id for record in records]
    for model in REFERRING_MODELS:
        referrers = model.select_live(write.workshop.id).filter(referenced_ids__overlap=ids)
        if referrers.exclude(id__in=ids).exists():
            raise ConflictError("in_use", f"A {model.__name__} uses the record.")


class CatalogCollection(DeletableCollection[CatalogT]):
    def delete_live_record(self, write: WorkshopWrite, record: CatalogT) -> None:
        reject_if_in_use(write, [record])
        super().delete_live_record(write, record)


class SystemCollection(DeletableCollection[ProfileSystem]):
    """A system is deleted and restored with its profiles and models."""

    def delete_live_record(self, write: WorkshopWrite, record: ProfileSystem) -> None:
        profiles = list(Profile.objects.filter(system=record, deleted_at=None))
        models = list(DoorModel.objects.filter(system=record, deleted_at=None))
        reject_if_in_use(write, [record, *profiles, *models])
        for records in (models, profiles, [record]):
            mark_deleted(write, records)

    def restore_deleted_record(self, write: WorkshopWrite, record: ProfileSystem) -> None:
        # The children that went with the system carry the revision of its deletion.
        profiles = list(Profile.objects.filter(system=record, revision=record.revision))
        models = list(DoorModel.objects.filter(system=record, revision=record.revision))
        for records in ([record], profiles, models):
            unmark_deleted(write, records)
        resolve_references(write, models)


SYSTEMS = SystemCollection(
    ProfileSystem, serializers.ProfileSystemInputSerializer, serializers.ProfileSystemSerializer
)
PROFILES = CatalogCollection(
    Profile, serializers.ProfileInputSerializer, serializers.ProfileSerializer
)
GLASS_TYPES = CatalogCollection(
    GlassType, serializers.GlassTypeInputSerializer, serializers.GlassTypeSerializer
)
ACCESSORIES = CatalogCollection(
    Accessory, serializers.AccessoryInputSerializer, serializers.AccessorySerializer
)
ACCESSORY_SETS = CatalogCollection(
    AccessorySet, serializers.AccessorySetInputSerializer, serializers.AccessorySetSerializer
)
MODELS = CatalogCollection(
    DoorModel, serializers.DoorModelInputSerializer, serializers.DoorModelSerializer
)
