"""Receives the notifications of every worker and host through PostgreSQL's LISTEN."""

import asyncio

import psycopg
import structlog
from psycopg.conninfo import make_conninfo

from goctom.core.database import CONNECTION_PARAMETERS
from goctom.core.notifications import CHANNEL
from goctom.live.subscriptions import SubscriptionRegistry

RESYNC_TOPIC = "resync"
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


async def listen_for_changes(database_url: str, registry: SubscriptionRegistry) -> None:
    """Forward notifications to `registry` until cancelled, reconnecting after any failure."""
    connection_string = make_conninfo(database_url, **CONNECTION_PARAMETERS)
    while True:
        try:
            await _forward_notifications(connection_string, registry)
        except psycopg.Error as error:
            logger.warning("listener_disconnected", error_type=type(error).__name__)
        registry.is_listening.clear()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _forward_notifications(connection_string: str, registry: SubscriptionRegistry) -> None:
    connection = await psycopg.AsyncConnection.connect(connection_string, autocommit=True)
    async with connection:
        await connection.execute(f"LISTEN {CHANNEL}")
        # PostgreSQL does not keep the notifications that were sent while disconnected.
        registry.broadcast_topic(RESYNC_TOPIC)
        registry.is_listening.set()
        async for notification in connection.notifies():
            topic, _, recipient_id = notification.payload.partition(":")
            registry.publish_topic(topic, recipient_id)
