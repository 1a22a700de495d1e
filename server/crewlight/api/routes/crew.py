from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from crewlight.api.dependencies import CurrentUserId, DatabaseSession, RequestLanguage
from crewlight.api.downloads import BINARY_RESPONSES, build_export_response
from crewlight.core.pagination import Page, PageParams
from crewlight.crew import export, queries
from crewlight.crew.schemas import CrewMember, MemberUpdate
from crewlight.workflows import member_editing, member_removal

router = APIRouter(tags=["crew"])


@router.get("/shoots/{shoot_id}/members")
async def list_members(
    shoot_id: UUID,
    params: Annotated[PageParams, Query()],
    session: DatabaseSession,
    viewer_id: CurrentUserId,
    language: RequestLanguage,
) -> Page[CrewMember]:
    return await queries.list_crew_page(session, shoot_id, viewer_id, params, language)


@router.get("/shoots/{shoot_id}/members.xlsx", response_class=Response, responses=BINARY_RESPONSES)
async def export_crew(
    shoot_id: UUID, session: DatabaseSession, viewer_id: CurrentUserId, language: RequestLanguage
) -> Response:
    return build_export_response(await export.export_crew(session, shoot_id, viewer_id, language))


@router.patch("/shoots/{shoot_id}/members/{user_id}")
async def update_member(
    shoot_id: UUID,
    user_id: UUID,
    changes: MemberUpdate,
    session: DatabaseSession,
    viewer_id: CurrentUserId,
    language: RequestLanguage,
) -> CrewMember:
    shoot = await member_editing.edit_member(session, shoot_id, viewer_id, user_id, changes)
    return await queries.get_crew_member(session, shoot, user_id, language)


@router.delete("/shoots/{shoot_id}/members/{user_id}", status_code=204)
async def remove_member(
    shoot_id: UUID, user_id: UUID, session: DatabaseSession, viewer_id: CurrentUserId
) -> None:
    """The owner removes a member. A member leaves by passing their own user_id."""
    if user_id == viewer_id:
        await member_removal.leave_shoot(session, shoot_id, user_id)
    else:
        await member_removal.remove_member(session, shoot_id, viewer_id, user_id)
