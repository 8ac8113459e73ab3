import pytest

from tests.factories import build_project, build_quote_revision


def export_quote(stored):
    return stored.add_content("post", "quote-revisions", build_quote_revision(stored.project))


def get_project(client):
    return client.list_records("/projects")[0]


def test_quote_moves_a_draft_to_quoted_without_editing_it(client, stored):
    revision = export_quote(stored)["revision"]

    assert get_project(client) == {**stored.project, "status": "quoted", "revision": revision}


def test_offline_quote_keeps_a_colleagues_discount_and_status(client, member_client, stored):
    changes = {"discount": {"mode": "amount", "value": 500_000}, "status": "inProduction"}
    project = member_client.save("/projects", {**stored.project, **changes})

    export_quote(stored)

    assert get_project(client) == project


def test_edit_without_a_status_does_not_move_it_back(client, member_client, stored):
    export_quote(stored)
    edit = {name: value for name, value in stored.project.items() if name != "status"}

    project = member_client.save("/projects", {**edit, "client": "Chị Lan"})

    assert project["status"] == "quoted"


def test_user_can_move_a_project_back_to_draft(client, stored):
    export_quote(stored)

    assert client.save("/projects", {**get_project(client), "status": "draft"})["status"] == "draft"


def test_stored_quote_is_never_replaced(stored):
    quote = export_quote(stored)
    changed_quote = {**quote, "content": {**quote["content"], "total": 1}}

    assert stored.add_content("post", "quote-revisions", changed_quote) == quote


@pytest.mark.parametrize(
    ("discount", "code"),
    [
        ({"mode": "percent", "value": 100.5}, "max_value"),
        ({"mode": "amount", "value": 0.5}, "invalid"),
        ({"mode": "agreedTotal", "value": -1}, "min_value"),
        ({"mode": "agreedTotal", "value": 10**15 + 1}, "amount_limit"),
    ],
)
def test_invalid_discount_is_named(client, discount, code):
    response = client.edit("/projects", build_project(discount=discount))

    assert response.json()["fields"] == {"records.0.discount.value": [code]}
