"""Finds the glass, accessories and sets of a file that a workshop already has."""

from dataclasses import dataclass
from uuid import UUID, uuid5

from catalog.models import Accessory, AccessorySet, CatalogRecord, GlassType
from library.records import Record


@dataclass(frozen=True, kw_only=True)
class SupplyKind:
    """A kind of record that all of a workshop's systems share."""

    list_name: str
    model: type[CatalogRecord]
    price_field: str | None = None
    # Two records of one name are different things when both have this field and it differs.
    qualifier_field: str | None = None


SUPPLY_KINDS = [
    SupplyKind(
        list_name="glass_types",
        model=GlassType,
        price_field="price_per_m2",
        qualifier_field="thickness_mm",
    ),
    SupplyKind(
        list_name="accessories", model=Accessory, price_field="unit_price", qualifier_field="unit"
    ),
    SupplyKind(list_name="accessory_sets", model=AccessorySet),
]


def derive_supply_id(workshop_id: UUID, file_id: UUID) -> UUID:
    """The id of a first import. It identifies the record after a rename, and in any language."""
    return uuid5(workshop_id, str(file_id))


def normalize_value(value: object) -> object:
    return " ".join(value.casefold().split()) if isinstance(value, str) else value


def is_same_supply(kind: SupplyKind, values: Record, record: CatalogRecord) -> bool:
    if normalize_value(values["name"]) != normalize_value(record.name):
        return False
    if kind.qualifier_field is None:
        return True
    qualifiers = (values[kind.qualifier_field], getattr(record, kind.qualifier_field))
    return len({normalize_value(qualifier) for qualifier in qualifiers if qualifier}) <= 1


def match_supplies(workshop_id: UUID, kind: SupplyKind, file: Record) -> dict[UUID, CatalogRecord]:
    """Return the workshop's records by the file's ids."""
    records = kind.model.select_live(workshop_id).order_by("-active", "id").in_bulk()
    matches = {}
    for values in file[kind.list_name]:
        match = (
            records.get(values["id"])
            or records.get(derive_supply_id(workshop_id, values["id"]))
            or next((item for item in records.values() if is_same_supply(kind, values, item)), None)
        )
        if match:
            matches[values["id"]] = match
    return matches


def find_priced_ids(workshop_id: UUID, file: Record) -> list[UUID]:
    return [
        file_id
        for kind in SUPPLY_KINDS
        if kind.price_field
        for file_id, record in match_supplies(workshop_id, kind, file).items()
        if getattr(record, kind.price_field) is not None
    ]
