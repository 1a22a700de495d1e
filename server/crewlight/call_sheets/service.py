import datetime
from io import BytesIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.call_sheets.content import CallSheet, build_file_name, load_call_sheet
from crewlight.call_sheets.rendering import render_call_sheet
from crewlight.call_sheets.schemas import CallSheetCreate
from crewlight.core.concurrency import run_cpu_bound
from crewlight.core.errors import ConflictError
from crewlight.core.exports import ExportedFile
from crewlight.core.i18n import Language
from crewlight.documents.models import DocumentCategory
from crewlight.documents.schemas import DocumentCreate, ShootDocument
from crewlight.documents.service import create_document
from crewlight.files.inspection import PDF_MIME
from crewlight.files.models import FilePurpose
from crewlight.files.service import store_file
from crewlight.files.store import FileStore
from crewlight.schedule.queries import list_entries
from crewlight.shoots.permissions import require_editor, require_member


async def _render_file(session: AsyncSession, sheet: CallSheet) -> ExportedFile:
    # Return the connection to the pool, which requests queued for a thread would exhaust.
    await session.close()
    content = await run_cpu_bound(render_call_sheet, sheet)
    return ExportedFile(build_file_name(sheet), PDF_MIME, content)


async def export_call_sheet(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, date: datetime.date, language: Language
) -> ExportedFile:
    shoot = await require_member(session, shoot_id, user_id)
    return await _render_file(session, await load_call_sheet(session, shoot, date, language))


async def save_call_sheet(
    session: AsyncSession,
    file_store: FileStore,
    shoot_id: UUID,
    user_id: UUID,
    values: CallSheetCreate,
    language: Language,
) -> ShootDocument:
    """Render without the shoot's lock, which would block the crew's writes for that long."""
    shoot = await require_editor(session, shoot_id, user_id)
    sheet = await load_call_sheet(session, shoot, values.date, language)
    file = await _render_file(session, sheet)
    upload = await store_file(
        session, file_store, user_id, BytesIO(file.content), FilePurpose.DOCUMENT
    )
    await require_editor(session, shoot_id, user_id, for_update=True)
    if await list_entries(session, shoot_id, values.date) != sheet.entries:
        # Outdated times must not become the day's current call sheet.
        raise ConflictError
    document = DocumentCreate(
        id=values.id,
        shoot_id=shoot_id,
        file_id=upload.id,
        name=file.name,
        category=DocumentCategory.CALL_SHEET,
        shoot_date=values.date,
    )
    return await create_document(session, user_id, document)
