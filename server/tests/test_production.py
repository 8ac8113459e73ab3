"""Two ASGI processes and a Celery worker, on PostgreSQL and a real Redis."""

import json
import re
import signal

import pytest
from channels_redis.core import RedisChannelLayer
from django.db import connection
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.deployment import (
    PASSWORD,
    Deployment,
    create_workshop,
    get_database_url,
    open_client,
    save_records,
    stop_process,
    wait_until,
)
from tests.device import get_error
from tests.factories import build_id, build_image, build_project

pytestmark = [pytest.mark.production, pytest.mark.django_db(transaction=True)]

MESSAGE_TIMEOUT_SECONDS = 20


@pytest.fixture(scope="module")
def deployment(django_db_setup, tmp_path_factory):
    database_url = get_database_url(connection.settings_dict["NAME"])
    directory = tmp_path_factory.mktemp("deployment")
    with Deployment(database_url=database_url, directory=directory) as deployment:
        deployment.start_redis()
        deployment.start_worker()
        deployment.ports = list(deployment.start_servers(2))
        yield deployment


class Owner:
    """One signed-in user, with a client for each server process."""

    def __init__(self, first_client, second_client):
        self.email = f"{build_id()}@example.com"
        self.token = create_workshop(first_client, self.email)
        second_client.headers = first_client.headers
        self.first_client, self.second_client = first_client, second_client

    def open_socket(self):
        return connect(f"ws://127.0.0.1:{self.second_client.base_url.port}/sync/socket", proxy=None)

    def subscribe(self, socket):
        socket.send(json.dumps({"token": self.token}))
        return receive_revision(socket)

    def request_reset(self):
        return self.first_client.post("/auth/reset", json={"email": self.email, "language": "en"})

    def guess_passwords(self, guess_count):
        clients = [self.first_client, self.second_client]
        body = {"email": self.email, "password": "wrong"}
        return [clients[index % 2].post("/auth/login", json=body) for index in range(guess_count)]


@pytest.fixture
def owner(deployment):
    first_port, second_port = deployment.ports
    with open_client(first_port) as first_client, open_client(second_port) as second_client:
        yield Owner(first_client, second_client)


@pytest.fixture
def stopped_redis(deployment):
    stop_process(deployment.redis)
    yield
    deployment.start_redis()


def receive_revision(socket):
    return json.loads(socket.recv(MESSAGE_TIMEOUT_SECONDS))["revision"]


def wait_for_reset_code(deployment, email):
    def find_code():
        messages = (path.read_text() for path in deployment.mail_directory.glob("*"))
        return re.search(r"^\d{8}$", "".join(text for text in messages if email in text), re.M)

    return wait_until(find_code).group()


def test_deploy_check_is_clean(deployment):
    result = deployment.run_command("check", "--deploy", "--fail-level=WARNING")

    assert result.returncode == 0, result.stderr


def test_default_settings_refuse_to_start_without_the_secret_key(deployment):
    environment = deployment.environment.copy()
    del environment["SECRET_KEY"], environment["DJANGO_SETTINGS_MODULE"]

    result = deployment.run_command("check", environment=environment)

    assert result.returncode == 1
    assert "Set the SECRET_KEY environment variable" in result.stderr


def test_write_on_one_process_reaches_a_socket_on_the_other(owner):
    with owner.open_socket() as socket:
        assert owner.subscribe(socket) == 1

        save_records(owner.first_client, "/projects", build_project())

        assert receive_revision(socket) == 2


def test_idle_socket_outlasts_the_channel_layers_blocking_read(owner):
    with owner.open_socket() as socket:
        owner.subscribe(socket)

        with pytest.raises(TimeoutError):
            socket.recv(RedisChannelLayer.brpop_timeout + 2)


def test_upload_on_one_process_is_served_by_the_other(owner):
    uri = owner.first_client.post("/uploads", json=build_image()).json()["uri"]

    assert owner.second_client.get(uri).json()["dataUri"].startswith("data:image/jpeg;base64,")


def test_worker_mails_a_code_that_resets_the_password(deployment, owner):
    owner.request_reset()

    code = wait_for_reset_code(deployment, owner.email)

    body = {"email": owner.email, "code": code, "newPassword": "new password"}
    assert owner.second_client.post("/auth/reset/confirm", json=body).status_code == 200


def test_logs_hold_no_token_or_client_data(deployment, owner):
    save_records(owner.first_client, "/projects", build_project(client="Nguyen Huu Tho"))
    owner.request_reset()
    code = wait_for_reset_code(deployment, owner.email)

    log = deployment.log_path.read_text()

    assert "PUT /projects 200" in log
    private_values = [owner.token, owner.email, PASSWORD, code, "Nguyen Huu Tho"]
    assert [value for value in private_values if value in log] == []


def test_write_succeeds_while_redis_does_not_answer(deployment, owner):
    deployment.redis.send_signal(signal.SIGSTOP)
    try:
        assert save_records(owner.first_client, "/projects", build_project())["revision"] == 2
    finally:
        deployment.redis.send_signal(signal.SIGCONT)


def test_write_is_pulled_from_the_other_process_while_redis_is_down(owner, stopped_redis):
    save_records(owner.first_client, "/projects", build_project())

    assert len(owner.second_client.get("/sync").json()["projects"]) == 1


def test_rate_limit_is_shared_by_the_processes_while_redis_is_down(owner, stopped_redis):
    assert [response.status_code for response in owner.guess_passwords(11)] == [401] * 10 + [429]


def test_mail_request_reports_that_redis_is_down(owner, stopped_redis):
    assert get_error(owner.request_reset()) == (503, "mail_unavailable")


def test_open_socket_closes_when_redis_goes_down(deployment, owner):
    with owner.open_socket() as socket:
        owner.subscribe(socket)
        stop_process(deployment.redis)

        with pytest.raises(ConnectionClosed):
            receive_revision(socket)

    deployment.start_redis()
    assert socket.close_code == 1013


def test_sockets_and_mail_recover_after_redis_restarts(deployment, owner):
    stop_process(deployment.redis)
    deployment.start_redis()

    with owner.open_socket() as socket:
        owner.subscribe(socket)
        save_records(owner.first_client, "/projects", build_project())
        assert receive_revision(socket) == 2
    owner.request_reset()
    assert wait_for_reset_code(deployment, owner.email)
