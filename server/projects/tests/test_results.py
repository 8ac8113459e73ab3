import pytest

from tests.factories import build_snapshot

LATER_TIMESTAMP = "2026-03-03T00:00:00.000Z"


@pytest.fixture
def recalculated_door(stored):
    snapshot = build_snapshot(labourPerM2=150_000)
    return {**stored.door, "snapshot": snapshot, "computedAt": LATER_TIMESTAMP, "price": 1_500_000}


def send_results(client, stored, door):
    return client.send("put", f"{stored.project_path}/door-results", [door])


def send_price(client, stored, price):
    record = {name: stored.door[name] for name in ["id", "computedAt", "cost"]} | {"price": price}
    return client.send("put", f"{stored.project_path}/door-prices", [record])


def test_result_is_stored_without_changing_updated_at(client, stored, recalculated_door):
    send_results(client, stored, recalculated_door)

    [door] = client.list_records(stored.doors_path)
    assert door == {**recalculated_door, "revision": stored.door["revision"] + 1}


def test_result_of_an_old_width_is_ignored(client, member_client, stored, recalculated_door):
    measured_door = member_client.save(stored.doors_path, {**stored.door, "widthMm": 1250})

    send_results(client, stored, recalculated_door)

    assert client.list_records(stored.doors_path) == [measured_door]


def test_result_keeps_a_colleagues_quantity(client, member_client, stored, recalculated_door):
    member_client.save(stored.doors_path, {**stored.door, "qty": 5})

    [door] = send_results(client, stored, recalculated_door).json()["records"]

    assert (door["qty"], door["price"]) == (5, 1_500_000)


def test_result_of_a_deleted_door_is_ignored(client, stored, recalculated_door):
    revision = client.send("delete", f"{stored.doors_path}/{stored.door['id']}").json()["revision"]

    reply = send_results(client, stored, recalculated_door).json()

    assert reply == {"revision": revision, "records": []}


def test_price_updates_the_subtotal(client, stored):
    send_price(client, stored, 1_350_000)

    assert client.list_records("/projects")[0]["subtotal"] == 1_350_000


def test_price_of_an_old_result_is_ignored(client, stored, recalculated_door):
    send_results(client, stored, recalculated_door)

    [door] = send_price(client, stored, 1).json()["records"]

    assert door["price"] == 1_500_000


def test_unchanged_price_takes_no_revision(client, stored):
    reply = send_price(client, stored, stored.door["price"]).json()

    assert reply["revision"] == stored.door["revision"]


def test_new_margin_does_not_beat_an_earlier_offline_measurement(client, member_client, stored):
    member_client.save("/projects", {**stored.project, "marginPct": 30})
    send_price(member_client, stored, 1_300_000)

    reply = client.edit(stored.doors_path, {**stored.door, "widthMm": 1250}, queued_hours=1).json()

    assert (reply["conflicts"], reply["records"][0]["widthMm"]) == ([], 1250)
    assert client.list_records("/projects")[0]["marginPct"] == 30
