import datetime
from dataclasses import dataclass
from io import BytesIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.call_sheets.content import build_file_name, load_call_sheet
from crewlight.call_sheets.rendering import render_call_sheet
from crewlight.call_sheets.schemas import CallSheetCreate
from crewlight.core.concurrency import run_cpu_bound
from crewlight.core.i18n import Language
from crewlight.documents.models import DocumentCategory
from crewlight.documents.schemas import DocumentCreate, ShootDocument
from crewlight.documents.service import create_document
from crewlight.files.models import FilePurpose
from crewlight.files.service import store_file
from crewlight.files.store import FileStore
from crewlight.shoots.models import Shoot
from crewlight.shoots.permissions import require_editor, require_member


@dataclass(frozen=True)
class CallSheetFile:
    name: str
    content: bytes


async def _generate_file(
    session: AsyncSession, shoot: Shoot, date: datetime.date, language: Language
) -> CallSheetFile:
    sheet = await load_call_sheet(session, shoot, date, language)
    return CallSheetFile(build_file_name(sheet), await run_cpu_bound(render_call_sheet, sheet))


async def export_call_sheet(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, date: datetime.date, language: Language
) -> CallSheetFile:
    shoot = await require_member(session, shoot_id, user_id)
    return await _generate_file(session, shoot, date, language)


async def save_call_sheet(
    session: AsyncSession,
    file_store: FileStore,
    shoot_id: UUID,
    user_id: UUID,
    values: CallSheetCreate,
    language: Language,
) -> ShootDocument:
    shoot = await require_editor(session, shoot_id, user_id, for_update=True)
    file = await _generate_file(session, shoot, values.date, language)
    upload = await store_file(
        session, file_store, user_id, BytesIO(file.content), FilePurpose.DOCUMENT
    )
    document = DocumentCreate(
        id=values.id,
        shoot_id=shoot_id,
        file_id=upload.id,
        name=file.name,
        category=DocumentCategory.CALL_SHEET,
        shoot_date=values.date,
    )
    return await create_document(session, user_id, document)
