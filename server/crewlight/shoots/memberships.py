"""Membership writes. The caller holds the shoot's lock."""

from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.events import EventType, publish_shoot_event, publish_user_event
from crewlight.shoots.errors import MemberLimitError
from crewlight.shoots.models import Membership

MAX_MEMBERS_PER_SHOOT = 500


def select_member_ids(shoot_id: UUID, excluded_user_id: UUID | None = None) -> Select[UUID]:
    return select(Membership.user_id).where(
        Membership.shoot_id == shoot_id, Membership.user_id != excluded_user_id
    )


async def count_members(session: AsyncSession, shoot_id: UUID) -> int:
    result = await session.execute(select(func.count()).where(Membership.shoot_id == shoot_id))
    return result.scalar_one()


async def find_membership(
    session: AsyncSession, shoot_id: UUID, user_id: UUID
) -> Membership | None:
    result = await session.scalars(select(Membership).filter_by(shoot_id=shoot_id, user_id=user_id))
    return result.one_or_none()


async def add_membership(session: AsyncSession, shoot_id: UUID, user_id: UUID, role: str) -> None:
    if await count_members(session, shoot_id) >= MAX_MEMBERS_PER_SHOOT:
        raise MemberLimitError(max_count=MAX_MEMBERS_PER_SHOOT)
    session.add(Membership(shoot_id=shoot_id, user_id=user_id, role=role))
    await publish_user_event(session, EventType.MEMBERSHIP_STARTED, [user_id], shoot_id)
    await publish_shoot_event(session, EventType.CREW_CHANGED, shoot_id)


async def delete_membership(session: AsyncSession, shoot_id: UUID, user_id: UUID) -> None:
    await session.execute(delete(Membership).filter_by(shoot_id=shoot_id, user_id=user_id))
    # This event evicts the user's sockets from the room, so it precedes the room's event.
    await publish_user_event(session, EventType.MEMBERSHIP_ENDED, [user_id], shoot_id)
    await publish_shoot_event(session, EventType.CREW_CHANGED, shoot_id)
