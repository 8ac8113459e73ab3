from collections.abc import Mapping
from typing import Any

from catalog import collections
from sync.collections import DeletableCollection
from sync.writes import WorkshopWrite

# In the order of their references.
COLLECTIONS_BY_NAME: dict[str, DeletableCollection[Any]] = {
    "systems": collections.SYSTEMS,
    "profiles": collections.PROFILES,
    "glass_types": collections.GLASS_TYPES,
    "accessories": collections.ACCESSORIES,
    "accessory_sets": collections.ACCESSORY_SETS,
    "models": collections.MODELS,
}


def save_catalog_records(
    write: WorkshopWrite, records_by_name: Mapping[str, list[dict[str, Any]]]
) -> None:
    """Store the validated values of several catalog collections in one revision."""
    for name, collection in COLLECTIONS_BY_NAME.items():
        collection.save_edits(write, records_by_name.get(name, []), scope={})
