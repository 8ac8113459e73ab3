from tests.device import get_error
from tests.factories import build_cut_mark, build_cut_plan, build_id, build_project


def send_mark(client, stored, *, is_cut=True, **options):
    mark = build_cut_mark(stored.cut_plan, barIndex=3, isCut=is_cut)
    return client.send("put", f"{stored.project_path}/cut-marks", [mark], **options)


def list_marks(client):
    return [(mark["id"], mark["isCut"]) for mark in client.pull()["cutMarks"]]


def test_stored_plan_is_never_replaced(stored):
    assert stored.add_content("post", "cutplan", {**stored.cut_plan, "bars": []}) == stored.cut_plan


def test_continuation_may_arrive_before_its_plan(stored):
    plan_id = build_id()

    plan = stored.add_content(
        "post", "cutplan", build_cut_plan(stored.door, continuesPlanId=plan_id)
    )

    assert plan["continuesPlanId"] == plan_id


def test_two_phones_that_mark_one_bar_make_one_mark(client, member_client, stored):
    send_mark(client, stored)
    send_mark(member_client, stored)

    assert list_marks(client) == [(f"{stored.cut_plan['id']}:3", True)]


def test_mark_can_be_undone(client, stored):
    send_mark(client, stored)
    send_mark(client, stored, is_cut=False)

    assert list_marks(client) == [(f"{stored.cut_plan['id']}:3", False)]


def test_earlier_offline_undo_does_not_clear_a_later_mark(client, member_client, stored):
    send_mark(member_client, stored)
    send_mark(client, stored, is_cut=False, queued_hours=1)

    assert list_marks(client) == [(f"{stored.cut_plan['id']}:3", True)]


def test_mark_on_a_plan_of_another_project_is_refused(client, stored):
    path = f"/projects/{client.save('/projects', build_project())['id']}/cut-marks"

    response = client.send("put", path, [build_cut_mark(stored.cut_plan)])

    assert get_error(response) == (404, "not_found")
