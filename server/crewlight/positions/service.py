"""Position writes. The caller holds the shoot's lock."""

from datetime import date
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.catalog.service import REGIONS
from crewlight.core.events import EventType, publish_shoot_event
from crewlight.core.idempotency import is_retried_create
from crewlight.core.queries import enforce_row_limit, require_scalar
from crewlight.core.schemas import apply_changes
from crewlight.positions.day_rates import parse_day_rate
from crewlight.positions.errors import (
    HeadcountTooLowError,
    PositionFilledError,
    PositionLimitError,
    PositionNotFoundError,
    PositionNotOpenError,
)
from crewlight.positions.models import Position, PositionStatus
from crewlight.positions.schemas import PositionCreate, PositionUpdate
from crewlight.shoots.models import Shoot

MAX_POSITIONS_PER_SHOOT = 200


async def get_position_shoot_id(session: AsyncSession, position_id: UUID) -> UUID:
    """Return the shoot to lock, without loading a position that the lock's holder may change."""
    statement = select(Position.shoot_id).where(Position.id == position_id)
    return await require_scalar(session, statement, PositionNotFoundError)


async def _save_position(session: AsyncSession, position: Position) -> None:
    if position.headcount < position.filled_count:
        raise HeadcountTooLowError(filled_count=position.filled_count)
    if position.status is not PositionStatus.CLOSED:
        is_filled = position.filled_count == position.headcount
        position.status = PositionStatus.FILLED if is_filled else PositionStatus.OPEN
    session.add(position)
    await session.flush()
    await publish_shoot_event(session, EventType.POSITIONS_CHANGED, position.shoot_id)


async def create_position(session: AsyncSession, shoot: Shoot, values: PositionCreate) -> None:
    is_on_shoot = Position.shoot_id == shoot.id
    if await is_retried_create(session, Position.id, values.id, ownership=is_on_shoot):
        # The user can edit the form between a lost response and the retry.
        position = await session.get_one(Position, values.id)
    else:
        await enforce_row_limit(session, is_on_shoot, MAX_POSITIONS_PER_SHOOT, PositionLimitError)
        position = Position(**values.model_dump(), filled_count=0)
    apply_changes(position, values)
    position.available_from = values.available_from or shoot.start_date
    position.currency = values.currency or REGIONS[shoot.region].currency
    position.day_rate = parse_day_rate(values.day_rate, position.currency)
    await _save_position(session, position)


async def update_position(
    session: AsyncSession, position: Position, changes: PositionUpdate
) -> None:
    apply_changes(position, changes)
    if "day_rate" in changes.model_fields_set:
        position.day_rate = parse_day_rate(changes.day_rate, position.currency)
    await _save_position(session, position)


async def set_position_status(
    session: AsyncSession, position: Position, status: PositionStatus
) -> None:
    """Close or reopen `position`. One that reopens at its headcount becomes filled."""
    position.status = status
    await _save_position(session, position)


async def close_shoot_positions(session: AsyncSession, shoot_id: UUID) -> None:
    await session.execute(
        update(Position).filter_by(shoot_id=shoot_id).values(status=PositionStatus.CLOSED)
    )
    await publish_shoot_event(session, EventType.POSITIONS_CHANGED, shoot_id)


async def increment_filled_count(session: AsyncSession, position: Position) -> None:
    if position.status is PositionStatus.FILLED:
        raise PositionFilledError
    if position.status is PositionStatus.CLOSED:
        raise PositionNotOpenError
    position.filled_count += 1
    await _save_position(session, position)


async def decrement_filled_count(session: AsyncSession, position: Position) -> None:
    position.filled_count -= 1
    await _save_position(session, position)


async def move_default_availability(
    session: AsyncSession, shoot: Shoot, previous_start_date: date
) -> None:
    """Keep the positions that were available from the shoot's first day on its first day."""
    await session.execute(
        update(Position)
        .filter_by(shoot_id=shoot.id, available_from=previous_start_date)
        .values(available_from=shoot.start_date)
    )
