from collections.abc import Mapping
from uuid import UUID, uuid4, uuid5

from catalog.models import CatalogRecord, ProfileSystem
from catalog.services import save_catalog_records
from library.matching import SUPPLY_KINDS, SupplyKind, derive_supply_id, match_supplies
from library.records import Record
from sync.collections import load_records
from sync.tombstones import select_tombstones
from sync.writes import WorkshopWrite

IdMap = dict[UUID, UUID]


def import_system(write: WorkshopWrite, *, system_id: UUID, file: Record) -> IdMap:
    """Copy a validated `file` into the workshop, and return the workshop's id for each file id.

    A supply that the workshop has is reused, and gains the file's price only if it has none.
    If the workshop has `system_id` already, the call is a retry and writes nothing.
    """
    ids = {file["system"]["id"]: system_id} | {
        record["id"]: uuid5(system_id, str(record["id"]))
        for record in [*file["profiles"], *file["models"]]
    }
    edits_by_name = {
        "systems": [file["system"]],
        "profiles": file["profiles"],
        "models": file["models"],
    }
    price_edits_by_name = {}
    for kind in SUPPLY_KINDS:
        matches = match_supplies(write.workshop.id, kind, file)
        new_supplies = [values for values in file[kind.list_name] if values["id"] not in matches]
        ids |= {file_id: record.id for file_id, record in matches.items()}
        ids |= assign_supply_ids(write, kind, new_supplies)
        edits_by_name[kind.list_name] = new_supplies
        price_edits_by_name[kind.list_name] = build_price_edits(kind, file, matches)

    if not load_records(write, ProfileSystem, [system_id], scope={}):
        save_catalog_records(write, price_edits_by_name)
        save_catalog_records(
            write,
            {
                name: [replace_ids(values, ids) for values in edits]
                for name, edits in edits_by_name.items()
            },
        )
    return ids


def assign_supply_ids(write: WorkshopWrite, kind: SupplyKind, supplies: list[Record]) -> IdMap:
    ids = {values["id"]: derive_supply_id(write.workshop.id, values["id"]) for values in supplies}
    # The derived id of a supply that the workshop deleted cannot be used again.
    taken_ids = {
        *kind.model._default_manager.filter(id__in=ids.values()).values_list("id", flat=True),
        *select_tombstones(write, kind.model, ids.values()).values_list("record_id", flat=True),
    }
    return {file_id: uuid4() if new_id in taken_ids else new_id for file_id, new_id in ids.items()}


def build_price_edits(
    kind: SupplyKind, file: Record, matches: Mapping[UUID, CatalogRecord]
) -> list[Record]:
    field = kind.price_field
    if field is None:
        return []
    edits_by_id = {
        record.id: {"id": record.id, field: values[field], "base_revision": record.revision}
        for values in file[kind.list_name]
        if (record := matches.get(values["id"]))
        and getattr(record, field) is None
        and values[field] is not None
    }
    return list(edits_by_id.values())


def replace_ids(values: Record, ids: IdMap) -> Record:
    """Return a record of the file with its own id and its references taken from `ids`."""
    record = dict(values)
    for field in ("id", "system_id", "default_accessory_set_id"):
        if record.get(field):
            record[field] = ids[record[field]]
    for list_field, field in (("rules", "refId"), ("items", "accessoryId")):
        if list_field in record:
            record[list_field] = [
                item | {field: item[field] and str(ids[UUID(item[field])])}
                for item in record[list_field]
            ]
    if "image_uri" in record:
        # An upload belongs to the workshop that made it.
        record["image_uri"] = None
    return record
