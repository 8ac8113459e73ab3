import pytest
from asgiref.sync import sync_to_async
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import connections

from config.asgi import application
from tests.factories import build_project
from tests.scenario import PASSWORD

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
async def open_socket():
    sockets = []

    async def open_and_send(message):
        socket = WebsocketCommunicator(application, "/sync/socket")
        sockets.append(socket)
        await socket.connect(TIMEOUT_SECONDS)
        if message is not None:
            await socket.send_json_to(message)
        return socket

    yield open_and_send
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)
    await sync_to_async(connections.close_all)()


@pytest.fixture
async def member_socket(open_socket, member_client):
    socket = await open_socket({"token": member_client.auth_session.token})
    await socket.receive_json_from(TIMEOUT_SECONDS)
    return socket


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def test_socket_sends_the_revision_at_once(open_socket, client):
    socket = await open_socket({"token": client.auth_session.token})

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"revision": 1}


async def test_socket_sends_the_revision_of_a_colleagues_write(member_socket, client):
    await database_sync_to_async(client.save)("/projects", build_project())

    assert await member_socket.receive_json_from(TIMEOUT_SECONDS) == {"revision": 2}


async def test_socket_is_silent_about_another_workshop(member_socket, foreign_client):
    await database_sync_to_async(foreign_client.save)("/projects", build_project())

    assert await member_socket.receive_nothing()


@pytest.mark.parametrize("message", [{"token": "wrong"}, {"token": 1}, {}, [], "text"])
async def test_socket_refuses_a_message_without_a_valid_token(open_socket, message):
    assert await receive_close_code(await open_socket(message)) == 4401


async def test_socket_closes_when_no_token_arrives(open_socket, monkeypatch):
    monkeypatch.setattr("sync.consumers.TOKEN_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_socket(None)) == 4408


async def test_socket_of_a_removed_member_closes(member_socket, client, member_client):
    path = f"/workshop/members/{member_client.user.membership.id}"

    await database_sync_to_async(client.delete)(path)

    assert await receive_close_code(member_socket) == 4403


async def test_socket_closes_on_sign_out(member_socket, member_client):
    body = {"refreshToken": member_client.auth_session.refresh_token}

    await database_sync_to_async(member_client.post)("/auth/logout", body)

    assert await receive_close_code(member_socket) == 4401


async def test_socket_closes_when_the_workshop_is_deleted(member_socket, client):
    body = {"password": PASSWORD, "confirmWorkshopDeletion": True}

    await database_sync_to_async(client.delete)("/account", body)

    assert await receive_close_code(member_socket) == 4403
