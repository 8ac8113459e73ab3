from datetime import timedelta
from unittest import mock

import pytest
from django.utils import timezone

from sync.tasks import purge_deleted_records
from tests.device import get_error
from tests.scenario import read_all_rows


def advance_clock(days):
    return mock.patch("django.utils.timezone.now", return_value=timezone.now() + timedelta(days))


def purge_after(days):
    with advance_clock(days):
        purge_deleted_records()


@pytest.fixture
def door_path(stored):
    return f"{stored.doors_path}/{stored.door['id']}"


def test_deleted_door_is_pulled_as_a_tombstone(client, stored, door_path):
    revision = client.send("delete", door_path).json()["revision"]

    page = client.pull()

    assert page["doors"] == []
    assert page["tombstones"] == [
        {
            "kind": "doors",
            "id": stored.door["id"],
            "projectId": stored.project["id"],
            "revision": revision,
        }
    ]


def test_restored_door_is_pulled_again_without_its_tombstone(client, stored, door_path):
    client.send("delete", door_path)

    revision = client.send("post", f"{door_path}/restore").json()["revision"]

    page = client.pull(sinceRevision=stored.door["revision"])
    assert (page["doors"], page["tombstones"]) == ([{**stored.door, "revision": revision}], [])


def test_second_delete_changes_nothing(client, door_path):
    first_reply = client.send("delete", door_path).json()

    assert client.send("delete", door_path).json() == first_reply


def test_restore_of_a_live_record_changes_nothing(client, stored, door_path):
    reply = client.send("post", f"{door_path}/restore").json()

    assert reply == {"revision": stored.door["revision"]}


def test_delete_beats_an_edit(client, member_client, stored, door_path):
    member_client.send("delete", door_path, queued_hours=5)

    assert get_error(client.edit(stored.doors_path, {**stored.door, "qty": 2})) == (409, "deleted")


def test_door_added_to_a_deleted_project_is_refused(client, stored):
    client.send("delete", stored.project_path)

    assert get_error(client.edit(stored.doors_path, stored.build_door())) == (409, "deleted")


def test_deleted_project_hides_its_contents(client, stored):
    stored.create_all()
    client.send("delete", stored.project_path)

    page = client.pull()

    assert page["doors"] + page["cutPlans"] + page["cutMarks"] + page["quoteRevisions"] == []


def test_restored_project_delivers_its_contents_again(client, stored):
    stored.create_all()
    revision = client.send("delete", stored.project_path).json()["revision"]

    client.send("post", f"{stored.project_path}/restore")

    page = client.pull(sinceRevision=revision)
    kinds = ["projects", "doors", "cutPlans", "cutMarks", "quoteRevisions"]
    assert [len(page[kind]) for kind in kinds] == [1, 1, 1, 1, 1]


def test_restored_project_leaves_a_deleted_door_deleted(client, stored, door_path):
    client.send("delete", door_path)
    client.send("delete", stored.project_path)

    client.send("post", f"{stored.project_path}/restore")

    assert client.list_records(stored.doors_path) == []


def test_record_can_be_restored_after_29_days(client, stored, door_path):
    client.send("delete", door_path)
    purge_after(days=29)

    client.send("post", f"{door_path}/restore")

    assert len(client.list_records(stored.doors_path)) == 1


def test_purge_removes_rows_after_30_days_and_keeps_their_tombstones(client, stored):
    stored.create_all()
    client.send("delete", stored.project_path)
    client.send("delete", f"/catalog/systems/{stored.system['id']}")

    purge_after(days=31)

    rows = read_all_rows()
    tables = ["Project", "Door", "CutPlan", "CutMark", "QuoteRevision", "Profile", "DoorModel"]
    assert [table for table in [*tables, "ProfileSystem"] if rows[table]] == []
    tombstone_kinds = {tombstone["kind"] for tombstone in client.pull()["tombstones"]}
    assert tombstone_kinds == {"projects", "systems", "profiles", "models"}


def test_edit_of_a_purged_record_does_not_recreate_it(client, stored, door_path):
    client.send("delete", door_path)
    purge_after(days=31)

    assert get_error(client.edit(stored.doors_path, stored.door)) == (409, "deleted")


def test_door_deleted_under_a_deleted_project_does_not_block_the_purge(client, stored, door_path):
    client.send("delete", stored.project_path)
    client.send("delete", f"/models/{stored.model['id']}")
    with advance_clock(days=5):
        client.send("delete", door_path)
        client.send("post", f"{stored.project_path}/restore")

    purge_after(days=31)

    assert read_all_rows()["DoorModel"] == []
