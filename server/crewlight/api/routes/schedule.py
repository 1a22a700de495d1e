from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from crewlight.api.dependencies import CurrentUserId, DatabaseSession, RequestLanguage
from crewlight.api.downloads import BINARY_RESPONSES, build_export_response
from crewlight.api.pages import PageContent, render_page
from crewlight.core.errors import ApiError
from crewlight.core.pagination import Page, PageParams
from crewlight.schedule import calendar_links, queries, service
from crewlight.schedule.calendar_export import export_calendar
from crewlight.schedule.schemas import (
    CalendarLink,
    ScheduleDayCopy,
    ScheduleEntryCreate,
    ScheduleEntryDetail,
    ScheduleEntryUpdate,
)

router = APIRouter(tags=["schedule"])


@router.get("/shoots/{shoot_id}/schedule")
async def list_schedule_entries(
    shoot_id: UUID,
    params: Annotated[PageParams, Query()],
    session: DatabaseSession,
    user_id: CurrentUserId,
) -> Page[ScheduleEntryDetail]:
    return await queries.list_entry_page(session, shoot_id, user_id, params)


@router.post("/shoots/{shoot_id}/schedule/copy-day", status_code=204)
async def copy_schedule_day(
    shoot_id: UUID, values: ScheduleDayCopy, session: DatabaseSession, user_id: CurrentUserId
) -> None:
    await service.copy_day(session, shoot_id, user_id, values)


@router.post("/schedule-entries", status_code=201)
async def create_schedule_entry(
    values: ScheduleEntryCreate, session: DatabaseSession, user_id: CurrentUserId
) -> ScheduleEntryDetail:
    await service.create_entry(session, user_id, values)
    return await queries.get_entry(session, values.id)


@router.patch("/schedule-entries/{entry_id}")
async def update_schedule_entry(
    entry_id: UUID, changes: ScheduleEntryUpdate, session: DatabaseSession, user_id: CurrentUserId
) -> ScheduleEntryDetail:
    await service.update_entry(session, entry_id, user_id, changes)
    return await queries.get_entry(session, entry_id)


@router.delete("/schedule-entries/{entry_id}", status_code=204)
async def delete_schedule_entry(
    entry_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> None:
    await service.delete_entry(session, entry_id, user_id)


@router.get("/shoots/{shoot_id}/schedule/calendar", responses=BINARY_RESPONSES)
async def download_calendar(
    shoot_id: UUID, session: DatabaseSession, user_id: CurrentUserId, language: RequestLanguage
) -> Response:
    """Serve the caller's own calls as an iCalendar file."""
    return build_export_response(await export_calendar(session, shoot_id, user_id, language))


@router.post("/shoots/{shoot_id}/schedule/calendar-links", status_code=201)
async def create_calendar_link(
    shoot_id: UUID, session: DatabaseSession, user_id: CurrentUserId, language: RequestLanguage
) -> CalendarLink:
    return await calendar_links.create_calendar_link(session, shoot_id, user_id, language)


@router.get("/calendars/{token}", include_in_schema=False)
async def download_linked_calendar(
    token: str, request: Request, session: DatabaseSession, language: RequestLanguage
) -> Response:
    try:
        file = await calendar_links.export_linked_calendar(session, token)
    except ApiError as error:
        page = PageContent(title=error.text.translate(language), app_path="/")
        return render_page(request, language, page, error.status_code)
    return build_export_response(file)
