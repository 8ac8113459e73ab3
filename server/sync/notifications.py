"""Wakes open sockets after a commit. Delivery is best effort, because devices also pull."""

import asyncio
import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.5


def get_group_name(owner_id: UUID) -> str:
    """Return the channel group of a workshop or a user."""
    return f"sync.{owner_id}"


async def publish_change(owner_id: UUID) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layer.group_send(get_group_name(owner_id), {"type": "handle.change"})
    except (RedisError, OSError) as error:
        logger.warning("The channel layer is unreachable: %s", type(error).__name__)


def notify_workshop_sockets(workshop_id: UUID) -> None:
    transaction.on_commit(lambda: async_to_sync(publish_change)(workshop_id), robust=True)


def notify_user_sockets(user_id: UUID) -> None:
    """Make the user's sockets check their session and membership again."""
    transaction.on_commit(lambda: async_to_sync(publish_change)(user_id), robust=True)
