from datetime import datetime, timedelta

from django.utils import timezone

from tests.device import get_error
from tests.factories import build_project


def test_earlier_offline_edit_loses_and_gets_both_versions(client, member_client, stored):
    member_client.save(stored.doors_path, {**stored.door, "widthMm": 1250}, queued_hours=7)

    reply = client.edit(stored.doors_path, {**stored.door, "widthMm": 1100}, queued_hours=8).json()

    [conflict] = reply["conflicts"]
    assert conflict["winner"] == "stored"
    assert (conflict["sent"]["widthMm"], conflict["stored"]["widthMm"]) == (1100, 1250)
    assert client.list_records(stored.doors_path)[0]["widthMm"] == 1250


def test_later_edit_wins_and_gets_the_version_that_it_replaced(client, member_client, stored):
    member_client.save(stored.doors_path, {**stored.door, "widthMm": 1250})

    reply = client.edit(stored.doors_path, {**stored.door, "note": "Tầng 2"}).json()

    [conflict] = reply["conflicts"]
    assert (conflict["winner"], conflict["stored"]["widthMm"]) == ("sent", 1250)
    assert reply["records"][0]["note"] == "Tầng 2"


def test_clock_a_day_ahead_does_not_beat_a_later_edit(client, member_client, stored):
    client.clock_offset = timedelta(days=1)
    client.save(stored.doors_path, {**stored.door, "qty": 2})

    member_client.save(stored.doors_path, {**stored.door, "qty": 5})

    assert client.list_records(stored.doors_path)[0]["qty"] == 5


def test_updated_at_is_the_server_time_minus_the_time_in_the_queue(client):
    client.clock_offset = timedelta(days=-400)

    project = client.save("/projects", build_project(), queued_hours=3)

    age = timezone.now() - datetime.fromisoformat(project["updatedAt"])
    assert timedelta(hours=3) <= age < timedelta(hours=3, minutes=1)


def test_clock_set_back_while_queued_gives_no_future_date(client):
    project = client.save("/projects", build_project(), queued_hours=-5)

    assert datetime.fromisoformat(project["updatedAt"]) <= timezone.now()


def test_edits_of_one_device_do_not_conflict(client, stored):
    client.save(stored.doors_path, {**stored.door, "qty": 2})

    reply = client.edit(stored.doors_path, {**stored.door, "qty": 3}, queued_hours=1).json()

    assert (reply["conflicts"], reply["records"][0]["qty"]) == ([], 3)


def test_edit_based_on_the_current_revision_does_not_conflict(member_client, stored):
    reply = member_client.edit(stored.doors_path, {**stored.door, "qty": 3}, queued_hours=1).json()

    assert (reply["conflicts"], reply["records"][0]["qty"]) == ([], 3)


def test_identical_edits_of_two_devices_do_not_conflict(client, member_client, stored):
    member_client.save(stored.doors_path, {**stored.door, "qty": 2})

    assert client.edit(stored.doors_path, {**stored.door, "qty": 2}).json()["conflicts"] == []


def test_lost_conflict_does_not_block_the_rest_of_its_batch(client, member_client, stored):
    member_client.save(stored.doors_path, {**stored.door, "qty": 5})
    edits = [{**stored.door, "qty": 2}, stored.build_door(qty=7, sortIndex=1)]

    client.edit(stored.doors_path, *edits, queued_hours=1)

    assert [door["qty"] for door in client.list_records(stored.doors_path)] == [5, 7]


def test_new_summary_does_not_conflict_with_a_project_edit(client, member_client, stored):
    project = stored.project
    member_client.save(stored.doors_path, stored.build_door())

    reply = member_client.edit("/projects", {**project, "marginPct": 25}, queued_hours=1).json()

    assert (reply["conflicts"], reply["records"][0]["marginPct"]) == ([], 25)


def test_workshop_settings_follow_last_write_wins(client, member_client, stored):
    member_client.save("/workshop/settings", {**stored.settings, "kerfMm": 10})

    settings = client.save("/workshop/settings", {**stored.settings, "kerfMm": 4}, queued_hours=1)

    assert settings["kerfMm"] == 10


def test_invalid_record_refuses_its_whole_batch(client):
    response = client.edit("/projects", build_project(), build_project(name=" "))

    assert get_error(response) == (422, "validation_error")
    assert response.json()["fields"] == {"records.1.name": ["blank"]}
    assert client.list_records("/projects") == []


def test_batch_that_lists_an_id_twice_is_refused(client):
    project = build_project()

    assert client.edit("/projects", project, project).json()["fields"] == {"records": ["duplicate"]}
