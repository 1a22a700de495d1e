from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlight.api.dependencies import CurrentUserId, DatabaseSession, RequestLanguage
from crewlight.calls import confirmation, queries, roster, sending
from crewlight.calls.schemas import CallConfirmation, CallDay, CallDelivery, CallRoster, OwnCall
from crewlight.core.pagination import Page, PageParams
from crewlight.core.schemas import CalendarDate

router = APIRouter(tags=["calls"])


@router.get("/calls")
async def list_upcoming_calls(
    params: Annotated[PageParams, Query()], session: DatabaseSession, user_id: CurrentUserId
) -> Page[OwnCall]:
    return await queries.list_upcoming_calls(session, user_id, params)


@router.get("/shoots/{shoot_id}/calls")
async def list_call_days(
    shoot_id: UUID,
    params: Annotated[PageParams, Query()],
    session: DatabaseSession,
    user_id: CurrentUserId,
) -> Page[CallDay]:
    return await queries.list_call_days(session, shoot_id, user_id, params)


@router.get("/shoots/{shoot_id}/calls/{date}/roster")
async def get_call_roster(
    shoot_id: UUID,
    date: CalendarDate,
    session: DatabaseSession,
    user_id: CurrentUserId,
    language: RequestLanguage,
) -> CallRoster:
    return await roster.get_roster(session, shoot_id, date, user_id, language)


@router.post("/shoots/{shoot_id}/calls/{date}/send")
async def send_call(
    shoot_id: UUID, date: CalendarDate, session: DatabaseSession, user_id: CurrentUserId
) -> CallDelivery:
    return await sending.send_call(session, shoot_id, date, user_id)


@router.post("/shoots/{shoot_id}/calls/{date}/remind")
async def send_call_reminder(
    shoot_id: UUID, date: CalendarDate, session: DatabaseSession, user_id: CurrentUserId
) -> CallDelivery:
    return await sending.send_reminder(session, shoot_id, date, user_id)


@router.post("/shoots/{shoot_id}/calls/{date}/confirm")
async def confirm_call(
    shoot_id: UUID,
    date: CalendarDate,
    values: CallConfirmation,
    session: DatabaseSession,
    user_id: CurrentUserId,
) -> OwnCall:
    return await confirmation.confirm_call(session, shoot_id, date, user_id, values)
