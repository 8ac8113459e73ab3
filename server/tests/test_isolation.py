"""The routes come from the OpenAPI file, so a new route is covered without being listed here."""

import re

import pytest
import yaml
from django.conf import settings

from tests.device import Device, get_error
from tests.factories import build_id
from tests.scenario import create_user, read_all_rows

PATHS = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_bytes())["paths"]
OPERATIONS = [(method, path) for path, operations in PATHS.items() for method in operations]
PUBLIC_PATHS = {
    "/health",
    "/auth/signup",
    "/auth/login",
    "/auth/refresh",
    "/auth/logout",
    "/auth/reset",
    "/auth/reset/confirm",
}
ACCOUNT_PATHS = {"/auth/password", "/account", "/account/deletion", "/workshops", "/workshops/join"}
NOT_FOUND = (404, "not_found")

# The attribute of StoredRecords that each collection holds.
RECORD_NAMES = {
    "/workshop/settings": "settings",
    "/catalog/systems": "system",
    "/catalog/profiles": "profile",
    "/catalog/glass-types": "glass_type",
    "/catalog/accessories": "accessory",
    "/catalog/accessory-sets": "accessory_set",
    "/models": "model",
    "/projects": "project",
    "/projects/{projectId}/doors": "door",
    "/projects/{projectId}/door-results": "door",
    "/projects/{projectId}/door-prices": "door",
    "/projects/{projectId}/cutplan": "cut_plan",
    "/projects/{projectId}/cut-marks": "cut_mark",
    "/projects/{projectId}/quote-revisions": "quote_revision",
}
WRITES = [(method, path) for method, path in OPERATIONS if path in RECORD_NAMES and method != "get"]


def send_to_every_route(client, excluded_paths):
    return {
        get_error(client.generic(method, re.sub(r"\{\w+\}", build_id(), path)))
        for method, path in OPERATIONS
        if path not in excluded_paths
    }


def fill_path(path, *, project_owner, record_owner):
    collection_path = path.partition("/{id}")[0]
    if collection_path == "/uploads":
        return record_owner.upload_uri
    if collection_path == "/workshop/members":
        return path.format(id=record_owner.device.user.membership.id)
    record = getattr(record_owner, RECORD_NAMES[collection_path])
    return path.format(id=record["id"], projectId=project_owner.project["id"])


def test_every_other_route_needs_a_token(anonymous_client):
    assert send_to_every_route(anonymous_client, PUBLIC_PATHS) == {(401, "not_authenticated")}


def test_every_other_route_needs_a_workshop(db):
    client = Device(create_user("an@example.com"))

    assert send_to_every_route(client, PUBLIC_PATHS | ACCOUNT_PATHS) == {(403, "no_workshop")}


@pytest.mark.parametrize(("method", "path"), [item for item in OPERATIONS if "{id}" in item[1]])
def test_foreign_id_in_the_path_returns_404(client, stored, foreign, method, path):
    urls = {
        fill_path(path, project_owner=owner, record_owner=foreign) for owner in [stored, foreign]
    }
    rows = read_all_rows()

    assert {get_error(client.send(method, url)) for url in urls} == {NOT_FOUND}
    assert read_all_rows() == rows


@pytest.mark.parametrize(("method", "path"), WRITES)
def test_write_of_a_foreign_record_returns_404(client, stored, foreign, method, path):
    record = {**getattr(foreign, RECORD_NAMES[path]), "baseRevision": None}
    project_ids = [stored.project["id"], foreign.project["id"]]
    rows = read_all_rows()

    for project_id in project_ids:
        url = path.format(projectId=project_id)
        response = client.send(method, url, [{**record, "projectId": project_id}])
        assert get_error(response) == NOT_FOUND
    assert read_all_rows() == rows


def test_reads_return_nothing_of_another_workshop(client, stored, foreign):
    foreign.create_all()
    paths = [path for method, path in OPERATIONS if method == "get" and "{" not in path]

    texts = [client.get(path).text for path in [*paths, stored.doors_path]]

    assert [text for text in texts if foreign.settings["id"] in text] == []


def test_read_of_a_foreign_project_returns_404(client, foreign):
    assert get_error(client.get(foreign.doors_path)) == NOT_FOUND
    assert get_error(client.get("/sync", {"projectId": foreign.project["id"]})) == NOT_FOUND


def test_transfer_to_a_foreign_member_returns_404(client, foreign_client):
    body = {"memberId": foreign_client.user.membership.id}

    assert get_error(client.post("/workshop/ownership", body)) == NOT_FOUND
