from library.definitions import Language, Library
from library.records import Record, derive_id


def build_supplies(
    *, library: Library, models: list[Record], language: Language
) -> dict[str, list[Record]]:
    """Return the starting glass types, and the accessories and sets that `models` use."""
    used_set_ids = {model["defaultAccessorySetId"] for model in models}
    accessory_sets: list[Record] = [
        {
            "id": derive_id("accessorySet", key),
            "name": accessory_set.name[language],
            "items": [
                {"accessoryId": derive_id("accessory", accessory_key), "quantity": quantity}
                for accessory_key, quantity in accessory_set.quantities.items()
            ],
            "active": True,
        }
        for key, accessory_set in library.accessory_sets.items()
        if derive_id("accessorySet", key) in used_set_ids
    ]
    used_ids = {rule["refId"] for model in models for rule in model["rules"]} | {
        item["accessoryId"] for accessory_set in accessory_sets for item in accessory_set["items"]
    }
    return {
        "glassTypes": [
            {
                "id": derive_id("glassType", key),
                "name": glass_type.name[language],
                "thicknessMm": glass_type.thickness_mm,
                "pricePerM2": None,
                "active": True,
            }
            for key, glass_type in library.glass_types.items()
        ],
        "accessories": [
            {
                "id": derive_id("accessory", key),
                "name": accessory.name[language],
                "unit": accessory.unit[language],
                "unitPrice": None,
                "active": True,
            }
            for key, accessory in library.accessories.items()
            if derive_id("accessory", key) in used_ids
        ],
        "accessorySets": accessory_sets,
    }
