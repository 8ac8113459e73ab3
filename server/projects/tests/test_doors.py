from tests.device import get_error
from tests.factories import build_elevation, build_project


def get_project(client):
    return client.list_records("/projects")[0]


def test_door_is_returned_as_it_was_sent(client, stored):
    price_override = {"mode": "perM2", "amount": 2_600_000, "minAreaM2": 3.6}
    door = stored.build_door(
        label='D1 <trái> & "phải"', parameters={"H1": 2470}, priceOverride=price_override
    )
    client.save(stored.doors_path, door)

    [stored_door] = client.list_records(stored.doors_path)

    assert {name: stored_door[name] for name in door} == door


def test_write_leaves_unlisted_doors_alone(client, stored):
    first_door = stored.door

    client.save(stored.doors_path, stored.build_door(sortIndex=1))

    assert client.list_records(stored.doors_path)[0] == first_door


def test_door_cannot_move_to_another_project(client, stored):
    project_id = client.save("/projects", build_project())["id"]

    response = client.edit(
        f"/projects/{project_id}/doors", {**stored.door, "projectId": project_id}
    )

    assert get_error(response) == (404, "not_found")


def test_summary_multiplies_the_unit_price_by_the_quantity(client, stored):
    client.save(stored.doors_path, stored.build_door(price=1_419_754, qty=3))

    project = get_project(client)

    assert (project["doorCount"], project["subtotal"]) == (3, 4_259_262)


def test_subtotal_above_32_bits_is_exact(client, stored):
    client.save(stored.doors_path, stored.build_door(price=12_960_000, qty=999))

    assert get_project(client)["subtotal"] == 12_947_040_000


def test_subtotal_is_null_while_a_door_has_no_price(client, stored):
    client.edit(stored.doors_path, stored.build_door(), stored.build_door(cost=None, price=None))

    assert get_project(client)["subtotal"] is None


def test_summary_leaves_out_a_deleted_door(client, stored):
    client.send("delete", f"{stored.doors_path}/{stored.door['id']}")

    project = get_project(client)

    assert (project["doorCount"], project["subtotal"], project["thumbnails"]) == (0, 0, [])


def test_thumbnails_show_the_first_four_doors(client, stored):
    doors = [
        stored.build_door(sortIndex=width_mm, elevation=build_elevation(widthMm=width_mm))
        for width_mm in [900, 500, 700, 600, 800]
    ]
    client.edit(stored.doors_path, *doors)

    thumbnails = get_project(client)["thumbnails"]

    assert [thumbnail["widthMm"] for thumbnail in thumbnails] == [500, 600, 700, 800]


def test_changed_summary_is_pulled_with_the_door(client, stored):
    revision = stored.door["revision"]

    client.save(stored.doors_path, {**stored.door, "qty": 4})

    assert client.pull(sinceRevision=revision, scope="index")["projects"][0]["doorCount"] == 4
