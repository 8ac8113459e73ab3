"""A request makes as many queries for many rows as for few."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests import factories
from tests.scenario import create_member_device


def count_queries(send_request):
    with CaptureQueriesContext(connection) as queries:
        assert send_request().status_code == 200
    return len(queries)


def save_doors(client, stored, door_count):
    doors = [stored.build_door() for _ in range(door_count)]
    return client.edit(stored.doors_path, *doors).json()["records"]


def test_door_write_stays_within_its_budget(client, stored):
    stored.create_all()
    doors = [stored.build_door() for _ in range(30)]

    single_count = count_queries(lambda: client.edit(stored.doors_path, stored.build_door()))
    batch_count = count_queries(lambda: client.edit(stored.doors_path, *doors))

    assert batch_count == single_count <= 16


@pytest.mark.parametrize("route", ["doors", "door-results", "door-prices"])
def test_update_of_doors(client, stored, route):
    def count_update(door_count):
        doors = [{**door, "price": 1} for door in save_doors(client, stored, door_count)]
        return count_queries(lambda: client.edit(f"{stored.project_path}/{route}", *doors))

    assert count_update(30) == count_update(1)


def test_cut_marks(client, stored):
    def count_marking(bar_indexes):
        marks = [factories.build_cut_mark(stored.cut_plan, barIndex=index) for index in bar_indexes]
        return count_queries(lambda: client.send("put", f"{stored.project_path}/cut-marks", marks))

    assert count_marking(range(1, 10)) == count_marking([0])


def test_system_deletion_and_restore(client, stored):
    path = f"/catalog/systems/{stored.model['systemId']}"

    def count_round_trip():
        deletion_count = count_queries(lambda: client.send("delete", path))
        return deletion_count, count_queries(lambda: client.send("post", f"{path}/restore"))

    initial_counts = count_round_trip()
    client.edit("/models", *(factories.build_model(stored.profile) for _ in range(10)))

    assert count_round_trip() == initial_counts


@pytest.mark.parametrize(
    "path", ["/sync", "/workshop/export", "/workshop/team", "/projects", "/models"]
)
def test_read(client, stored, workshop, path):
    stored.create_all()
    initial_count = count_queries(lambda: client.get(path))

    save_doors(client, stored, 10)
    client.edit("/projects", *(factories.build_project() for _ in range(10)))
    client.edit("/models", *(factories.build_model(stored.profile) for _ in range(10)))
    create_member_device("member@example.com", workshop)

    assert count_queries(lambda: client.get(path)) == initial_count


def test_empty_pull_makes_two_queries(client):
    assert count_queries(lambda: client.get("/sync", {"sinceRevision": 1})) == 2
