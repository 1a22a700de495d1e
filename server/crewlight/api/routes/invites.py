from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query

from crewlight.api.dependencies import CurrentUserId, DatabaseSession
from crewlight.core.pagination import Page, PageParams
from crewlight.invites import direct_invites, joining, links
from crewlight.invites.schemas import (
    InvitableShoot,
    InviteAcceptance,
    InviteCreate,
    InviteLink,
    InvitePreview,
)
from crewlight.shoots.queries import get_shoot_detail
from crewlight.shoots.schemas import ShootDetail

router = APIRouter(tags=["invites"])


@router.get("/shoots/{shoot_id}/invite")
async def get_invite_link(
    shoot_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> InviteLink | None:
    """Return the shoot's active link, or null if it has none."""
    return await links.find_link(session, shoot_id, user_id)


@router.post("/invites", status_code=201)
async def create_invite_link(
    values: InviteCreate, session: DatabaseSession, user_id: CurrentUserId
) -> InviteLink:
    """Return the shoot's active link, creating it if it has none."""
    return await links.get_or_create_link(session, values.shoot_id, user_id)


@router.get("/invites/{token}")
async def get_invite(token: str, session: DatabaseSession, user_id: CurrentUserId) -> InvitePreview:
    return await joining.get_invite_preview(session, token, user_id)


@router.delete("/invites/{token}", status_code=204)
async def revoke_invite(token: str, session: DatabaseSession, user_id: CurrentUserId) -> None:
    await links.revoke_invite(session, token, user_id)


@router.post("/invites/{token}/join")
async def join_shoot(
    token: str,
    acceptance: Annotated[InviteAcceptance, Body(default_factory=InviteAcceptance)],
    session: DatabaseSession,
    user_id: CurrentUserId,
) -> ShootDetail:
    shoot = await joining.join_shoot(session, token, user_id, acceptance)
    return await get_shoot_detail(session, shoot.id, user_id)


@router.get("/users/{user_id}/invitable-shoots")
async def list_invitable_shoots(
    user_id: UUID,
    params: Annotated[PageParams, Query()],
    session: DatabaseSession,
    owner_id: CurrentUserId,
) -> Page[InvitableShoot]:
    return await direct_invites.list_invitable_shoots(session, owner_id, user_id, params)


@router.post("/users/{user_id}/invites", status_code=204)
async def send_direct_invite(
    user_id: UUID, values: InviteCreate, session: DatabaseSession, owner_id: CurrentUserId
) -> None:
    await direct_invites.send_direct_invite(session, values.shoot_id, owner_id, user_id)
