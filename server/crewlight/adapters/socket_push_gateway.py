from uuid import UUID

from crewlight.core.database import SessionFactory
from crewlight.core.events import Audience, EventType, RealtimeEvent, publish_event
from crewlight.core.gateways import PushPayload


class SocketPushGateway:
    """A PushGateway that delivers over the user's open sockets."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory

    async def register(self, token: str) -> None:
        """Discard `token`: a socket is addressed by its authenticated user."""

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        event = RealtimeEvent(
            type=EventType.PUSH_RECEIVED, shoot_id=None, notification_id=payload.notification_id
        )
        async with self._session_factory.begin() as session:
            await publish_event(session, event, Audience.USER, [user_id])
