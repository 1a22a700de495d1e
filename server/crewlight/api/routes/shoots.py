from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlight.api.dependencies import CurrentUserId, DatabaseSession, RequestLanguage
from crewlight.core.pagination import Page
from crewlight.shoots import queries
from crewlight.shoots.schemas import MyShoot, MyShootsParams, ShootCreate, ShootDetail, ShootUpdate
from crewlight.workflows import archiving, shoot_editing, wrapping

router = APIRouter(tags=["shoots"])


@router.get("/shoots")
async def list_my_shoots(
    params: Annotated[MyShootsParams, Query()],
    session: DatabaseSession,
    user_id: CurrentUserId,
    language: RequestLanguage,
) -> Page[MyShoot]:
    return await queries.list_my_shoots(session, user_id, params, language)


@router.post("/shoots", status_code=201)
async def create_shoot(
    values: ShootCreate, session: DatabaseSession, user_id: CurrentUserId
) -> ShootDetail:
    await shoot_editing.create_draft(session, user_id, values)
    return await queries.get_shoot_detail(session, values.id, user_id)


@router.get("/shoots/{shoot_id}")
async def get_shoot(
    shoot_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> ShootDetail:
    return await queries.get_shoot_detail(session, shoot_id, user_id)


@router.patch("/shoots/{shoot_id}")
async def update_shoot(
    shoot_id: UUID, changes: ShootUpdate, session: DatabaseSession, user_id: CurrentUserId
) -> ShootDetail:
    await shoot_editing.edit_shoot(session, shoot_id, user_id, changes)
    return await queries.get_shoot_detail(session, shoot_id, user_id)


@router.post("/shoots/{shoot_id}/publish")
async def publish_shoot(
    shoot_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> ShootDetail:
    await shoot_editing.publish_shoot(session, shoot_id, user_id)
    return await queries.get_shoot_detail(session, shoot_id, user_id)


@router.post("/shoots/{shoot_id}/archive")
async def archive_shoot(
    shoot_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> ShootDetail:
    await archiving.archive_shoot(session, shoot_id, user_id)
    return await queries.get_shoot_detail(session, shoot_id, user_id)


@router.post("/shoots/{shoot_id}/wrap")
async def wrap_shoot(
    shoot_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> ShootDetail:
    await wrapping.wrap_shoot_as_owner(session, shoot_id, user_id)
    return await queries.get_shoot_detail(session, shoot_id, user_id)
