import pytest

from tests import factories
from tests.device import get_error
from tests.scenario import read_all_rows

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
GLASS_PATH = "/catalog/glass-types"
ACCESSORIES_PATH = "/catalog/accessories"


def fetch_file(client, key="pmi-45", language="en"):
    return client.get(f"/library/systems/{key}", {"language": language}).json()["file"]


def import_file(client, file, system_id=None):
    return client.post(
        "/library/imports", {"systemId": system_id or factories.build_id(), "file": file}
    )


def set_supply_prices(file, price):
    for glass_type in file["glassTypes"]:
        glass_type["pricePerM2"] = price
    for accessory in file["accessories"]:
        accessory["unitPrice"] = price
    return file


def count_supplies(client):
    paths = [GLASS_PATH, ACCESSORIES_PATH, "/catalog/accessory-sets"]
    return [len(client.list_records(path)) for path in paths]


def test_list_counts_the_models_that_are_ready(client):
    systems = client.get("/library/systems").json()["systems"]

    assert [
        (system["key"], system["readyModelCount"], system["modelCount"])
        for system in systems
        if not system["isTemplate"]
    ] == [
        ("xingfa-55", 39, 42),
        ("pmi-p55d", 6, 21),
        ("pmi-45", 1, 3),
        ("sunny-plast-sliding", 2, 3),
    ]
    assert [system["readyModelCount"] for system in systems if system["isTemplate"]] == [0] * 8


def test_unknown_system_returns_404(client):
    assert get_error(client.get("/library/systems/no-such-system")) == (404, "not_found")


def test_import_stores_every_record_in_one_revision(client):
    reply = import_file(client, fetch_file(client, "xingfa-55")).json()

    page = client.pull(sinceRevision=reply["revision"] - 1)
    kinds = ["systems", "profiles", "glassTypes", "accessories", "accessorySets", "models"]
    assert [len(page[kind]) for kind in kinds] == [1, 15, 2, 13, 9, 42]


def test_import_stores_entered_prices_and_leaves_the_others_missing(client):
    file = fetch_file(client)
    file["profiles"][0]["price"] = 128_000

    import_file(client, file)

    prices = {item["code"]: item["price"] for item in client.list_records("/catalog/profiles")}
    assert prices.pop("PE450520") == 128_000
    assert set(prices.values()) == {None}


def test_retried_import_writes_nothing_and_gets_the_same_reply(client):
    file, system_id = fetch_file(client), factories.build_id()
    first_reply = import_file(client, file, system_id).json()
    rows = read_all_rows()

    second_reply = import_file(client, file, system_id).json()

    assert second_reply == first_reply
    assert read_all_rows() == rows


def test_import_under_another_workshops_system_id_returns_404(client, foreign):
    system_id = foreign.system["id"]
    rows = read_all_rows()

    response = import_file(client, fetch_file(client), system_id)

    assert get_error(response) == (404, "not_found")
    assert read_all_rows() == rows


def test_workshops_that_import_one_system_share_no_record(client, foreign_client):
    file = fetch_file(client)

    own_ids = import_file(client, file).json()["recordIds"].values()
    foreign_ids = import_file(foreign_client, file).json()["recordIds"].values()

    assert set(own_ids).isdisjoint(foreign_ids)


@pytest.mark.parametrize("language", ["en", "vi"])
def test_second_system_duplicates_no_supply(client, language):
    import_file(client, fetch_file(client, "pmi-45", "en"))

    import_file(client, fetch_file(client, "pmi-p55d", language))

    assert count_supplies(client) == [2, 7, 3]


def test_second_system_keeps_the_workshops_prices(client):
    import_file(client, set_supply_prices(fetch_file(client), 100))

    import_file(client, set_supply_prices(fetch_file(client, "pmi-p55d"), 999))

    assert {item["pricePerM2"] for item in client.list_records(GLASS_PATH)} == {100}
    assert {item["unitPrice"] for item in client.list_records(ACCESSORIES_PATH)} == {100}


def test_second_system_fills_a_price_that_was_missing(client):
    import_file(client, fetch_file(client))

    import_file(client, set_supply_prices(fetch_file(client, "pmi-p55d"), 999))

    assert {item["unitPrice"] for item in client.list_records(ACCESSORIES_PATH)} == {999}


def test_import_uses_the_workshops_accessory_of_the_same_name(client):
    hinge = client.save(
        ACCESSORIES_PATH, factories.build_accessory(name="door  HINGE", unit="Piece")
    )

    import_file(client, fetch_file(client))

    for accessory_set in client.list_records("/catalog/accessory-sets"):
        assert accessory_set["items"][0]["accessoryId"] == hinge["id"]


def test_accessory_of_the_same_name_in_another_unit_stays_apart(client):
    client.save(ACCESSORIES_PATH, factories.build_accessory(name="Door hinge", unit="box"))

    import_file(client, fetch_file(client))

    accessories = client.list_records(ACCESSORIES_PATH)
    assert {item["unit"] for item in accessories if item["name"] == "Door hinge"} == {
        "box",
        "piece",
    }


def test_deleted_glass_type_is_imported_anew(client):
    import_file(client, fetch_file(client))
    client.send("delete", f"{GLASS_PATH}/{client.list_records(GLASS_PATH)[0]['id']}")

    import_file(client, fetch_file(client, "pmi-p55d"))

    assert len(client.list_records(GLASS_PATH)) == 2


def test_preview_names_the_supplies_that_the_workshop_has_priced(client):
    file = fetch_file(client)
    file["glassTypes"][0]["pricePerM2"] = 250_000
    import_file(client, file)

    priced_ids = client.get("/library/systems/xingfa-55").json()["pricedIds"]

    assert priced_ids == [file["glassTypes"][0]["id"]]


def test_preview_stores_nothing(client):
    file = fetch_file(client)
    rows = read_all_rows()

    response = client.post("/library/previews", file)

    assert response.json() == {"file": file, "pricedIds": []}
    assert read_all_rows() == rows


def test_import_drops_a_picture_of_another_workshop(client, foreign):
    file = fetch_file(client)
    file["models"][0]["imageUri"] = foreign.upload_uri

    import_file(client, file)

    assert {model["imageUri"] for model in client.list_records("/models")} == {None}


@pytest.mark.parametrize(
    ("path", "value", "expected_code"),
    [
        ("version", 2, "invalid_choice"),
        ("system.name", "", "blank"),
        ("profiles.1.kgPerM", -1, "min_value"),
        ("profiles.1.systemId", UNKNOWN_ID, "unknown_reference"),
        ("models.2.rules.0.refId", UNKNOWN_ID, "unknown_reference"),
        ("models.2.defaultAccessorySetId", UNKNOWN_ID, "unknown_reference"),
        ("accessorySets.0.items.0.accessoryId", UNKNOWN_ID, "unknown_reference"),
        pytest.param("models.2.rules.0.lengthExpr", "W" * 501, "formula_too_long", id="formula"),
    ],
)
def test_bad_file_names_its_field_and_imports_nothing(client, path, value, expected_code):
    file = fetch_file(client)
    *parent_keys, field = path.split(".")
    parent = file
    for key in parent_keys:
        parent = parent[int(key) if key.isdigit() else key]
    parent[field] = value
    rows = read_all_rows()

    response = import_file(client, file)

    assert (response.status_code, response.json()["fields"]) == (
        422,
        {f"file.{path}": [expected_code]},
    )
    assert read_all_rows() == rows


def test_file_that_refers_to_a_profile_of_the_workshop_is_refused(client, stored):
    file = fetch_file(client)
    file["models"][0]["rules"][0]["refId"] = stored.profile["id"]

    response = client.post("/library/previews", file)

    assert response.json()["fields"] == {"models.0.rules.0.refId": ["unknown_reference"]}


def test_file_that_repeats_an_id_is_refused(client):
    file = fetch_file(client)
    file["models"][0]["id"] = file["profiles"][0]["id"]

    assert client.post("/library/previews", file).json()["fields"] == {"models": ["duplicate"]}
