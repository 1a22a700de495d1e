"""Membership reads and writes. The caller of a write holds the shoot's lock."""

from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.events import EventType, publish_shoot_event, publish_user_event
from crewlight.core.queries import count_rows, enforce_row_limit
from crewlight.shoots.errors import MemberLimitError
from crewlight.shoots.models import Membership, Shoot

MAX_MEMBERS_PER_SHOOT = 500


def select_member_ids(shoot_id: UUID, excluded_user_id: UUID | None = None) -> Select[UUID]:
    return select(Membership.user_id).where(
        Membership.shoot_id == shoot_id, Membership.user_id != excluded_user_id
    )


def list_owner_ids(shoot: Shoot) -> list[UUID]:
    """Return the owner as a recipient list, which is empty once their account is deleted."""
    return [shoot.owner_id] if shoot.owner_id else []


async def count_members(session: AsyncSession, shoot_id: UUID) -> int:
    return await count_rows(session, Membership.shoot_id == shoot_id)


async def find_membership(
    session: AsyncSession, shoot_id: UUID, user_id: UUID
) -> Membership | None:
    result = await session.scalars(select(Membership).filter_by(shoot_id=shoot_id, user_id=user_id))
    return result.one_or_none()


async def add_membership(session: AsyncSession, shoot_id: UUID, user_id: UUID, role: str) -> None:
    await enforce_row_limit(
        session, Membership.shoot_id == shoot_id, MAX_MEMBERS_PER_SHOOT, MemberLimitError
    )
    session.add(Membership(shoot_id=shoot_id, user_id=user_id, role=role))
    await publish_user_event(session, EventType.MEMBERSHIP_STARTED, [user_id], shoot_id)
    await publish_shoot_event(session, EventType.CREW_CHANGED, shoot_id)


async def delete_membership(session: AsyncSession, shoot_id: UUID, user_id: UUID) -> None:
    await session.execute(delete(Membership).filter_by(shoot_id=shoot_id, user_id=user_id))
    # This event evicts the user's sockets from the room, so it precedes the room's event.
    await publish_user_event(session, EventType.MEMBERSHIP_ENDED, [user_id], shoot_id)
    await publish_shoot_event(session, EventType.CREW_CHANGED, shoot_id)
