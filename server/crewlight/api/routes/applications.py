from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlight.api.dependencies import CurrentUserId, DatabaseSession
from crewlight.applications import queries, service
from crewlight.applications.schemas import (
    ApplicationCreate,
    ApplicationSummary,
    MyApplication,
    PendingApplicationCount,
    ReceivedApplication,
)
from crewlight.core.pagination import Page, PageParams
from crewlight.workflows import hiring

router = APIRouter(tags=["applications"])


@router.get("/applications")
async def list_my_applications(
    params: Annotated[PageParams, Query()], session: DatabaseSession, user_id: CurrentUserId
) -> Page[MyApplication]:
    return await queries.list_my_applications(session, user_id, params)


@router.get("/applications/pending-count")
async def count_my_pending_applications(
    session: DatabaseSession, user_id: CurrentUserId
) -> PendingApplicationCount:
    return await queries.count_my_pending_applications(session, user_id)


@router.get("/positions/{position_id}/applications")
async def list_received_applications(
    position_id: UUID,
    params: Annotated[PageParams, Query()],
    session: DatabaseSession,
    user_id: CurrentUserId,
) -> Page[ReceivedApplication]:
    return await queries.list_received_applications(session, position_id, user_id, params)


@router.post("/applications", status_code=201)
async def create_application(
    values: ApplicationCreate, session: DatabaseSession, user_id: CurrentUserId
) -> ApplicationSummary:
    application = await service.create_application(session, user_id, values)
    return ApplicationSummary.model_validate(application)


@router.post("/applications/{application_id}/accept")
async def accept_application(
    application_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> ApplicationSummary:
    application = await hiring.hire_applicant(session, application_id, user_id)
    return ApplicationSummary.model_validate(application)


@router.post("/applications/{application_id}/reject")
async def reject_application(
    application_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> ApplicationSummary:
    application = await service.reject_application(session, application_id, user_id)
    return ApplicationSummary.model_validate(application)


@router.post("/applications/{application_id}/withdraw")
async def withdraw_application(
    application_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> ApplicationSummary:
    application = await service.withdraw_application(session, application_id, user_id)
    return ApplicationSummary.model_validate(application)
