import pytest

from tests.device import get_error
from tests.factories import build_model, build_profile, build_system


def list_active_flags(client, path):
    return [record["active"] for record in client.list_records(path)]


@pytest.mark.parametrize(
    ("path", "name"),
    [
        ("/models", "model"),
        ("/catalog/profiles", "profile"),
        ("/catalog/systems", "system"),
        ("/catalog/glass-types", "glass_type"),
        ("/catalog/accessory-sets", "accessory_set"),
    ],
)
def test_delete_of_a_record_that_a_door_uses_returns_409(client, stored, path, name):
    choices = {"glassTypeId": stored.glass_type["id"], "accessorySetId": stored.accessory_set["id"]}
    client.save(stored.doors_path, stored.build_door(**choices))

    response = client.send("delete", f"{path}/{getattr(stored, name)['id']}")

    assert get_error(response) == (409, "in_use")
    assert len(client.list_records(path)) == 1


def test_delete_of_a_profile_that_a_rule_uses_returns_409(client, stored):
    path = f"/catalog/profiles/{stored.model['rules'][0]['refId']}"

    assert get_error(client.send("delete", path)) == (409, "in_use")


def test_delete_of_an_accessory_in_a_set_returns_409(client, stored):
    path = f"/catalog/accessories/{stored.accessory_set['items'][0]['accessoryId']}"

    assert get_error(client.send("delete", path)) == (409, "in_use")


def test_delete_of_a_system_whose_profile_another_system_uses_returns_409(client, stored):
    other_system = client.save("/catalog/systems", build_system())
    client.save("/models", build_model(stored.profile, systemId=other_system["id"]))

    response = client.send("delete", f"/catalog/systems/{stored.system['id']}")

    assert get_error(response) == (409, "in_use")


def test_model_in_use_can_be_made_inactive(client, stored):
    stored.create_all()

    assert client.save("/models", {**stored.model, "active": False})["active"] is False


def test_door_of_a_deleted_project_does_not_keep_its_model_in_use(client, stored):
    model_id = stored.door["modelId"]
    client.send("delete", stored.project_path)

    assert client.send("delete", f"/models/{model_id}").status_code == 200


def test_system_is_deleted_with_its_profiles_and_models(client, stored):
    client.send("delete", f"/catalog/systems/{stored.model['systemId']}")

    kinds = sorted(tombstone["kind"] for tombstone in client.pull()["tombstones"])

    assert kinds == ["models", "profiles", "systems"]


def test_restored_system_brings_back_only_what_went_with_it(client, stored):
    system_path = f"/catalog/systems/{stored.model['systemId']}"
    earlier_profile = client.save("/catalog/profiles", build_profile(stored.system))
    client.send("delete", f"/catalog/profiles/{earlier_profile['id']}")
    client.send("delete", system_path)

    client.send("post", f"{system_path}/restore")

    page = client.pull()
    assert [profile["id"] for profile in page["profiles"]] == [stored.profile["id"]]
    assert [model["active"] for model in page["models"]] == [True]


def test_offline_door_brings_back_its_deleted_catalog_as_inactive(client, member_client, stored):
    door = stored.build_door()
    member_client.send("delete", f"/catalog/systems/{stored.system['id']}")

    client.save(stored.doors_path, door, queued_hours=1)

    for path in ["/catalog/systems", "/catalog/profiles", "/models"]:
        assert list_active_flags(client, path) == [False]
    assert client.pull()["tombstones"] == []


def test_restored_project_brings_back_a_deleted_model_as_inactive(client, stored):
    model_id = stored.door["modelId"]
    client.send("delete", stored.project_path)
    client.send("delete", f"/models/{model_id}")

    client.send("post", f"{stored.project_path}/restore")

    assert list_active_flags(client, "/models") == [False]
