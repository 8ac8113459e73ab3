"""The socket that tells a device when to pull."""

import asyncio
import json
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from redis import RedisError
from rest_framework.exceptions import ValidationError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Session
from accounts.serializers import AccessTokenSerializer
from accounts.sessions import get_session
from core.errors import UnauthorizedError
from sync.notifications import get_group_name

TOKEN_TIMEOUT_SECONDS = 10
CLOSE_TRY_AGAIN_LATER = 1013
CLOSE_TOKEN_REFUSED = 4401
CLOSE_NO_WORKSHOP = 4403
CLOSE_TOKEN_TIMEOUT = 4408


class SyncConsumer(AsyncWebsocketConsumer):
    """Takes `{token}`, then sends `{revision}` at once and after each write."""

    session_id: UUID | None = None
    workshop_id: UUID | None = None
    sent_revision = 0
    timeout_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RedisError:
            # The device reconnects with backoff, and pulls each time.
            await self.close(CLOSE_TRY_AGAIN_LATER)
        finally:
            if self.timeout_task:
                self.timeout_task.cancel()

    async def connect(self) -> None:
        self.groups = []
        await self.accept()
        self.timeout_task = asyncio.create_task(self.close_after_timeout())

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(TOKEN_TIMEOUT_SECONDS)
        if self.session_id is None:
            await self.close(CLOSE_TOKEN_TIMEOUT)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.session_id is not None:
            return
        try:
            token = AccessTokenSerializer.parse(json.loads(text_data or ""))["token"]
            session = await database_sync_to_async(get_session)(AccessToken, token)
        except (ValueError, RecursionError, ValidationError, UnauthorizedError):
            await self.close(CLOSE_TOKEN_REFUSED)
            return
        self.session_id = session.id
        if member := getattr(session.user, "membership", None):
            self.workshop_id = member.workshop_id
            # Subscribing comes before the first read, so that no write falls between the two.
            await self.join_group(member.workshop_id)
            await self.join_group(session.user_id)
        await self.handle_change({})

    async def join_group(self, owner_id: UUID) -> None:
        group_name = get_group_name(owner_id)
        await self.channel_layer.group_add(group_name, self.channel_name)
        # Channels leaves the groups in this list on disconnect.
        self.groups.append(group_name)

    async def handle_change(self, event: dict[str, Any]) -> None:
        """Read the access and the revision from the database, so a late message does no harm."""
        state = await database_sync_to_async(self.read_state)()
        if state is None:
            await self.close(CLOSE_TOKEN_REFUSED)
            return
        workshop_id, revision = state
        if workshop_id is None or workshop_id != self.workshop_id:
            await self.close(CLOSE_NO_WORKSHOP)
        elif revision != self.sent_revision:
            self.sent_revision = revision
            await self.send(json.dumps({"revision": revision}))

    def read_state(self) -> tuple[UUID | None, int] | None:
        assert self.session_id is not None
        return (
            Session.objects.filter(id=self.session_id)
            .values_list(
                "user__membership__workshop", "user__membership__workshop__latest_revision"
            )
            .first()
        )
