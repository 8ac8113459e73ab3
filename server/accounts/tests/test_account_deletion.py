from unittest import mock

import pytest
from django.core.files.storage import default_storage

from accounts.password_reset import issue_reset_code
from tests.device import get_error
from tests.factories import build_project
from tests.scenario import PASSWORD, StoredRecords, create_owner_device, read_all_rows
from workshops.tasks import purge_orphaned_uploads


@pytest.fixture
def delete_account(django_capture_on_commit_callbacks):
    def send_request(client, *, password=PASSWORD, is_confirmed=True):
        body = {"password": password, "confirmWorkshopDeletion": is_confirmed}
        with django_capture_on_commit_callbacks(execute=True):
            return client.delete("/account", body)

    return send_request


def list_files():
    return default_storage.listdir("uploads")[1]


def test_owners_deletion_leaves_no_row_in_any_table(client, stored, delete_account):
    stored.create_all()
    client.send("delete", f"/projects/{client.save('/projects', build_project())['id']}")
    issue_reset_code(client.user)
    assert [table for table, rows in read_all_rows().items() if not rows] == []

    delete_account(client)

    assert [table for table, rows in read_all_rows().items() if rows] == []


def test_owners_deletion_leaves_no_file(client, stored, delete_account):
    stored.create_all()
    assert len(list_files()) == 1

    delete_account(client)

    assert list_files() == []


def test_file_that_the_storage_failed_to_delete_is_purged_later(client, stored, delete_account):
    stored.create_all()
    with mock.patch.object(default_storage, "delete", side_effect=OSError):
        assert delete_account(client).status_code == 204

    purge_orphaned_uploads()

    assert list_files() == []


def test_deletion_leaves_another_workshop_unchanged(foreign, delete_account):
    foreign.create_all()
    rows = read_all_rows()
    owner = create_owner_device("owner@example.com")
    StoredRecords(owner).create_all()

    delete_account(owner)

    assert (read_all_rows(), len(list_files())) == (rows, 1)


def test_members_keep_their_accounts_when_the_owner_deletes(client, member_client, delete_account):
    delete_account(client)

    assert member_client.get("/account").json()["membership"] is None


def test_members_deletion_keeps_the_workshops_data(client, member_client, delete_account):
    member_client.save("/projects", build_project())

    delete_account(member_client, is_confirmed=False)

    assert member_client.get("/account").status_code == 401
    assert len(client.list_records("/projects")) == 1


def test_deletion_needs_the_password(client, delete_account):
    assert get_error(delete_account(client, password="wrong")) == (422, "wrong_password")
    assert client.get("/account").status_code == 200


def test_owners_deletion_needs_the_confirmation(client, delete_account):
    assert get_error(delete_account(client, is_confirmed=False)) == (409, "confirmation_required")
    assert client.get("/account").status_code == 200


def test_owner_sees_what_goes_with_the_workshop(client, member_client):
    client.edit("/projects", build_project(), build_project())

    summary = client.get("/account/deletion").json()

    assert summary == {"deletesWorkshop": True, "memberCount": 1, "projectCount": 2}


def test_member_sees_that_the_workshop_stays(member_client):
    assert member_client.get("/account/deletion").json()["deletesWorkshop"] is False
