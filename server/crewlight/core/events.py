"""Realtime events. PostgreSQL delivers a NOTIFY only if its transaction commits."""

from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from more_itertools import chunked
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.schemas import Schema

EVENT_CHANNEL = "crewlight_events"
# A NOTIFY payload holds at most 8,000 bytes.
MAX_IDS_PER_ENVELOPE = 180


class EventType(StrEnum):
    SHOOT_UPDATED = "shoot.updated"
    CREW_CHANGED = "crew.changed"
    SCHEDULE_CHANGED = "schedule.changed"
    CALLS_CHANGED = "calls.changed"
    DOCUMENT_ADDED = "document.added"
    DOCUMENT_DELETED = "document.deleted"
    POSITIONS_CHANGED = "positions.changed"
    APPLICATIONS_CHANGED = "applications.changed"
    MEMBERSHIP_STARTED = "membership.started"
    MEMBERSHIP_ENDED = "membership.ended"
    NOTIFICATION_NEW = "notification.new"
    PUSH_RECEIVED = "push.received"
    SESSION_ENDED = "session.ended"


class RealtimeEvent(Schema):
    """A server-to-client socket message. It carries identifiers only; the client refetches."""

    type: EventType
    shoot_id: UUID | None
    notification_id: UUID | None


class Audience(StrEnum):
    SHOOT = "shoot"
    USER = "user"
    AUTH_SESSION = "auth_session"


class EventEnvelope(Schema):
    """A NOTIFY payload: an event and the sockets that receive it."""

    event: RealtimeEvent
    audience: Audience
    audience_ids: list[UUID]


async def publish_event(
    session: AsyncSession, event: RealtimeEvent, audience: Audience, audience_ids: Sequence[UUID]
) -> None:
    for ids in chunked(audience_ids, MAX_IDS_PER_ENVELOPE):
        envelope = EventEnvelope(event=event, audience=audience, audience_ids=ids)
        await session.execute(select(func.pg_notify(EVENT_CHANNEL, envelope.model_dump_json())))


async def publish_shoot_event(session: AsyncSession, event_type: EventType, shoot_id: UUID) -> None:
    event = RealtimeEvent(type=event_type, shoot_id=shoot_id, notification_id=None)
    await publish_event(session, event, Audience.SHOOT, [shoot_id])


async def publish_user_event(
    session: AsyncSession,
    event_type: EventType,
    user_ids: Sequence[UUID],
    shoot_id: UUID | None = None,
) -> None:
    event = RealtimeEvent(type=event_type, shoot_id=shoot_id, notification_id=None)
    await publish_event(session, event, Audience.USER, user_ids)
