import asyncio
import logging

import psycopg

from crewlight.core.events import EVENT_CHANNEL, EventEnvelope
from crewlight.core.settings import get_settings
from crewlight.realtime.hub import Hub

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 0.5


async def _forward_events(hub: Hub) -> None:
    async with await psycopg.AsyncConnection.connect(
        get_settings().connection_string,
        autocommit=True,
        application_name="crewlight-listener",
        connect_timeout=5,
        # An idle connection detects a dead peer only through TCP keepalives.
        keepalives_idle=15,
        keepalives_interval=5,
        keepalives_count=3,
    ) as connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        hub.listening.set()
        async for notification in connection.notifies():
            hub.dispatch_envelope(EventEnvelope.model_validate_json(notification.payload))


async def run_listener(hub: Hub) -> None:
    """Forward committed events to `hub` until cancelled, reconnecting after any failure."""
    while True:
        try:
            await _forward_events(hub)
        except Exception as error:
            logger.warning("Event listener stopped with %s; reconnecting", type(error).__name__)
        # Events, removals included, are lost while disconnected, so every client must rejoin.
        hub.listening.clear()
        hub.close_subscribers()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
