from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlight.api.dependencies import CurrentUserId, DatabaseSession
from crewlight.applications.position_queries import get_owned_position, list_shoot_positions
from crewlight.core.pagination import Page, PageParams
from crewlight.positions.models import PositionStatus
from crewlight.positions.schemas import PositionCreate, PositionUpdate, ShootPosition
from crewlight.workflows import hiring

router = APIRouter(tags=["positions"])


@router.get("/shoots/{shoot_id}/positions")
async def list_positions(
    shoot_id: UUID,
    params: Annotated[PageParams, Query()],
    session: DatabaseSession,
    user_id: CurrentUserId,
) -> Page[ShootPosition]:
    return await list_shoot_positions(session, shoot_id, user_id, params)


@router.post("/positions", status_code=201)
async def create_position(
    values: PositionCreate, session: DatabaseSession, user_id: CurrentUserId
) -> ShootPosition:
    await hiring.add_position(session, user_id, values)
    return await get_owned_position(session, values.id, user_id)


@router.patch("/positions/{position_id}")
async def update_position(
    position_id: UUID, changes: PositionUpdate, session: DatabaseSession, user_id: CurrentUserId
) -> ShootPosition:
    await hiring.edit_position(session, position_id, user_id, changes)
    return await get_owned_position(session, position_id, user_id)


@router.post("/positions/{position_id}/close")
async def close_position(
    position_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> ShootPosition:
    await hiring.change_position_status(session, position_id, user_id, PositionStatus.CLOSED)
    return await get_owned_position(session, position_id, user_id)


@router.post("/positions/{position_id}/reopen")
async def reopen_position(
    position_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> ShootPosition:
    await hiring.change_position_status(session, position_id, user_id, PositionStatus.OPEN)
    return await get_owned_position(session, position_id, user_id)
