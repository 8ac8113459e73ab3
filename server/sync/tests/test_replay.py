from datetime import timedelta

from django.utils import timezone

from sync.models import MutationReceipt
from sync.tasks import purge_mutation_receipts
from tests.device import get_error
from tests.factories import build_id, build_project
from tests.scenario import read_all_rows


def test_replay_gets_the_first_reply_and_changes_nothing(client, stored):
    door, mutation_id = stored.build_door(), build_id()
    first_reply = client.edit(stored.doors_path, door, mutation_id=mutation_id).json()
    rows = read_all_rows()

    second_reply = client.edit(stored.doors_path, door, mutation_id=mutation_id).json()

    assert second_reply == first_reply
    assert read_all_rows() == rows


def test_replay_does_not_undo_a_colleagues_later_edit(client, member_client, stored):
    edit, mutation_id = {**stored.door, "qty": 2}, build_id()
    door = client.save(stored.doors_path, edit, mutation_id=mutation_id)
    member_client.save(stored.doors_path, {**door, "qty": 5})

    client.edit(stored.doors_path, edit, mutation_id=mutation_id)

    assert client.list_records(stored.doors_path)[0]["qty"] == 5


def test_replayed_delete_does_not_undo_a_restore(client, member_client, stored):
    mutation_id = build_id()
    client.send("delete", stored.project_path, mutation_id=mutation_id)
    member_client.send("post", f"{stored.project_path}/restore")

    client.send("delete", stored.project_path, mutation_id=mutation_id)

    assert len(client.list_records("/projects")) == 1


def test_refused_mutation_can_be_corrected_under_the_same_id(client):
    mutation_id = build_id()
    client.edit("/projects", build_project(name=""), mutation_id=mutation_id)

    project = client.save("/projects", build_project(name="Nhà 12/3"), mutation_id=mutation_id)

    assert project["name"] == "Nhà 12/3"


def test_mutation_id_of_another_workshop_reveals_no_reply(client, foreign_client):
    mutation_id = build_id()
    foreign_client.save("/projects", build_project(name="Foreign"), mutation_id=mutation_id)

    project = client.save("/projects", build_project(name="Own"), mutation_id=mutation_id)

    assert project["name"] == "Own"


def test_write_without_mutation_headers_is_applied(client):
    client.put("/projects", {"records": [build_project(baseRevision=None)]})

    assert len(client.list_records("/projects")) == 1


def test_malformed_header_is_named(client):
    response = client.edit("/projects", build_project(), mutation_id="1")

    assert get_error(response) == (422, "validation_error")
    assert response.json()["fields"] == {"X-Mutation-Id": ["invalid"]}


def save_project_days_ago(client, days):
    mutation_id = build_id()
    client.save("/projects", build_project(), mutation_id=mutation_id)
    receipts = MutationReceipt.objects.filter(mutation_id=mutation_id)
    receipts.update(created_at=timezone.now() - timedelta(days=days))
    return receipts


def test_purge_keeps_receipts_for_30_days(client):
    receipts = [save_project_days_ago(client, days) for days in [31, 29, 0]]

    purge_mutation_receipts()

    assert [receipt.exists() for receipt in receipts] == [False, True, True]


def test_purge_keeps_the_last_day_of_a_device_that_has_been_away(client, member_client):
    receipts = [save_project_days_ago(client, days) for days in [50, 40.5, 40]]
    member_client.save("/projects", build_project())

    purge_mutation_receipts()

    assert [receipt.exists() for receipt in receipts] == [False, True, True]


def test_mutation_queued_for_another_workshop_writes_nothing(client):
    rows = read_all_rows()
    body = {"records": [{**build_project(), "baseRevision": None}]}

    response = client.put("/projects", body, headers={"X-Workshop-Id": build_id()})

    assert (response.status_code, response.json()["code"]) == (403, "no_workshop")
    assert read_all_rows() == rows
