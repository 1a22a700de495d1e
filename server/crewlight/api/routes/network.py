from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlight.api.dependencies import CurrentUserId, DatabaseSession
from crewlight.core.pagination import Page, PageParams
from crewlight.profiles import network
from crewlight.profiles.schemas import NetworkUser, UserSearchParams

router = APIRouter(tags=["network"])


@router.get("/users")
async def search_users(
    params: Annotated[UserSearchParams, Query()], session: DatabaseSession, viewer_id: CurrentUserId
) -> Page[NetworkUser]:
    return await network.search_users(session, viewer_id, params)


@router.get("/users/{user_id}/followers")
async def list_followers(
    user_id: UUID,
    params: Annotated[PageParams, Query()],
    session: DatabaseSession,
    viewer_id: CurrentUserId,
) -> Page[NetworkUser]:
    return await network.list_followers(session, user_id, viewer_id, params)


@router.get("/users/{user_id}/following")
async def list_followees(
    user_id: UUID,
    params: Annotated[PageParams, Query()],
    session: DatabaseSession,
    viewer_id: CurrentUserId,
) -> Page[NetworkUser]:
    return await network.list_followees(session, user_id, viewer_id, params)
