"""Concurrent requests, each on its own thread and database connection."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import connection

from projects.collections import PROJECTS
from projects.serializers import ProjectInputSerializer
from sync.writes import begin_write
from tests.device import Device
from tests.factories import build_id, build_project

pytestmark = pytest.mark.django_db(transaction=True)


def run_concurrently(*functions):
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def test_concurrent_writes_get_consecutive_revisions(client):
    def save_project():
        return Device(client.user).save("/projects", build_project())["revision"]

    assert sorted(run_concurrently(*[save_project] * 6)) == [2, 3, 4, 5, 6, 7]


def test_concurrent_doors_are_all_counted_in_the_summary(client, stored):
    stored.create_all()

    def save_door():
        Device(client.user).save(stored.doors_path, stored.build_door())

    run_concurrently(*[save_door] * 6)

    assert client.list_records("/projects")[0]["doorCount"] == 7


def test_concurrent_copies_of_a_mutation_apply_once(client):
    mutation_id = build_id()

    def send_copy():
        Device(client.user).save("/projects", build_project(), mutation_id=mutation_id)

    run_concurrently(*[send_copy] * 4)

    assert len(client.list_records("/projects")) == 1


def test_model_deleted_while_a_door_is_added_stays_available(client, member_client, stored):
    door = stored.build_door()

    run_concurrently(
        lambda: client.save(stored.doors_path, door),
        lambda: member_client.send("delete", f"/models/{door['modelId']}"),
    )

    assert len(client.list_records("/models")) == 1


def test_write_that_commits_after_a_pull_arrives_with_the_next(client, workshop):
    with begin_write(workshop.id) as write:
        PROJECTS.save_edits(write, [ProjectInputSerializer.parse(build_project())], scope={})
        [page_before_commit] = run_concurrently(client.pull)

    next_page = client.pull(sinceRevision=page_before_commit["revision"])

    assert (len(page_before_commit["projects"]), len(next_page["projects"])) == (0, 1)


def test_concurrent_guesses_do_not_exceed_the_rate_limit(client):
    def guess_password():
        body = {"email": client.user.email, "password": "wrong"}
        return Device(client.user).post("/auth/login", body).status_code

    assert sorted(run_concurrently(*[guess_password] * 12)) == [401] * 10 + [429] * 2
