"""Changes to positions. Each one can change Listings and notify pending applicants."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.applications.models import Application
from crewlight.applications.notifications import notify_hiring_ended, notify_position_ended
from crewlight.applications.service import accept_application, get_application_shoot_id
from crewlight.positions.models import Position, PositionStatus
from crewlight.positions.schemas import PositionCreate, PositionUpdate
from crewlight.positions.service import (
    close_shoot_positions,
    create_position,
    get_position_shoot_id,
    set_position_status,
    update_position,
)
from crewlight.shoots.models import Shoot
from crewlight.shoots.permissions import lock_active_shoot
from crewlight.workflows.listing_sync import sync_listings


async def _lock_position(
    session: AsyncSession, position_id: UUID, user_id: UUID
) -> tuple[Shoot, Position]:
    shoot_id = await get_position_shoot_id(session, position_id)
    shoot = await lock_active_shoot(session, shoot_id, user_id)
    return shoot, await session.get_one(Position, position_id)


async def _propagate_position_change(
    session: AsyncSession, shoot: Shoot, position: Position, previous_status: PositionStatus
) -> None:
    if previous_status is PositionStatus.OPEN and position.status is not PositionStatus.OPEN:
        await notify_position_ended(session, shoot, position)
    await sync_listings(session, shoot)


async def add_position(session: AsyncSession, user_id: UUID, values: PositionCreate) -> None:
    shoot = await lock_active_shoot(session, values.shoot_id, user_id)
    await create_position(session, shoot, values)
    await sync_listings(session, shoot)


async def edit_position(
    session: AsyncSession, position_id: UUID, user_id: UUID, changes: PositionUpdate
) -> None:
    shoot, position = await _lock_position(session, position_id, user_id)
    previous_status = position.status
    await update_position(session, position, changes)
    await _propagate_position_change(session, shoot, position, previous_status)


async def change_position_status(
    session: AsyncSession, position_id: UUID, user_id: UUID, status: PositionStatus
) -> None:
    shoot, position = await _lock_position(session, position_id, user_id)
    previous_status = position.status
    await set_position_status(session, position, status)
    await _propagate_position_change(session, shoot, position, previous_status)


async def hire_applicant(session: AsyncSession, application_id: UUID, user_id: UUID) -> Application:
    shoot_id = await get_application_shoot_id(session, application_id)
    shoot = await lock_active_shoot(session, shoot_id, user_id)
    application = await accept_application(session, shoot, application_id)
    await sync_listings(session, shoot)
    return application


async def end_hiring(session: AsyncSession, shoot: Shoot) -> None:
    """Close every position of `shoot`, which the caller has locked and wrapped or archived."""
    await notify_hiring_ended(session, shoot)
    await close_shoot_positions(session, shoot.id)
    await sync_listings(session, shoot)
