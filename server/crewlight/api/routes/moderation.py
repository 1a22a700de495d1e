from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlight.api.dependencies import CurrentUserId, DatabaseSession
from crewlight.core.pagination import Page, PageParams
from crewlight.moderation import blocks
from crewlight.moderation.schemas import ReportCreate
from crewlight.users.schemas import UserSummary
from crewlight.workflows import blocking, reporting

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=204)
async def create_report(
    values: ReportCreate, session: DatabaseSession, user_id: CurrentUserId
) -> None:
    await reporting.report_content(session, user_id, values)


@router.get("/users/me/blocks")
async def list_blocked_users(
    params: Annotated[PageParams, Query()], session: DatabaseSession, user_id: CurrentUserId
) -> Page[UserSummary]:
    return await blocks.list_blocked_users(session, user_id, params)


@router.put("/users/{user_id}/block", status_code=204)
async def block_user(user_id: UUID, session: DatabaseSession, blocker_id: CurrentUserId) -> None:
    await blocking.block_user(session, blocker_id, user_id)


@router.delete("/users/{user_id}/block", status_code=204)
async def unblock_user(user_id: UUID, session: DatabaseSession, blocker_id: CurrentUserId) -> None:
    await blocks.delete_block(session, blocker_id, user_id)
