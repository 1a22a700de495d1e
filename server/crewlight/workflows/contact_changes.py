"""Changes to what a user's crew cards show: name, photo, phone and email."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.credentials import change_email
from crewlight.auth.schemas import EmailChange
from crewlight.core.events import EventType, publish_shoot_event
from crewlight.shoots.models import ACTIVE_STATUSES, Shoot
from crewlight.shoots.predicates import has_member
from crewlight.users.schemas import ProfileUpdate
from crewlight.users.service import update_user


async def _publish_crew_changes(session: AsyncSession, user_id: UUID) -> None:
    statement = select(Shoot.id).where(has_member(user_id), Shoot.status.in_(ACTIVE_STATUSES))
    for shoot_id in await session.scalars(statement):
        await publish_shoot_event(session, EventType.CREW_CHANGED, shoot_id)


async def edit_profile(session: AsyncSession, user_id: UUID, changes: ProfileUpdate) -> None:
    await update_user(session, user_id, changes)
    await _publish_crew_changes(session, user_id)


async def edit_email(session: AsyncSession, account_id: UUID, change: EmailChange) -> None:
    await change_email(session, account_id, change)
    await _publish_crew_changes(session, account_id)
