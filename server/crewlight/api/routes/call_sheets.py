from uuid import UUID

from fastapi import APIRouter, Response

from crewlight.api.dependencies import AppFileStore, CurrentUserId, DatabaseSession, RequestLanguage
from crewlight.api.downloads import BINARY_RESPONSES, build_export_response
from crewlight.call_sheets import service
from crewlight.call_sheets.schemas import CallSheetCreate
from crewlight.core.schemas import CalendarDate
from crewlight.documents.schemas import ShootDocument

router = APIRouter(tags=["call-sheets"])


@router.get("/shoots/{shoot_id}/call-sheets/{date}", responses=BINARY_RESPONSES)
async def download_call_sheet(
    shoot_id: UUID,
    date: CalendarDate,
    session: DatabaseSession,
    user_id: CurrentUserId,
    language: RequestLanguage,
) -> Response:
    file = await service.export_call_sheet(session, shoot_id, user_id, date, language)
    return build_export_response(file)


@router.post("/shoots/{shoot_id}/call-sheets", status_code=201)
async def save_call_sheet(
    shoot_id: UUID,
    values: CallSheetCreate,
    session: DatabaseSession,
    file_store: AppFileStore,
    user_id: CurrentUserId,
    language: RequestLanguage,
) -> ShootDocument:
    """Add the day's current call sheet to the shoot's documents."""
    return await service.save_call_sheet(session, file_store, shoot_id, user_id, values, language)
