from datetime import date
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.events import EventType, publish_shoot_event
from crewlight.core.idempotency import is_retried_create
from crewlight.core.queries import enforce_row_limit
from crewlight.documents.errors import DocumentLimitError, UploaderRequiredError
from crewlight.documents.models import Document, DocumentCategory
from crewlight.documents.notifications import notify_crew
from crewlight.documents.queries import get_document, require_document
from crewlight.documents.schemas import DocumentCreate, ShootDocument
from crewlight.files.errors import UploadNotFoundError
from crewlight.files.models import FilePurpose, StoredFile
from crewlight.files.service import delete_files, require_own_file
from crewlight.shoots.permissions import require_editor, require_member

MAX_DOCUMENTS_PER_SHOOT = 1000


async def _find_retried_document_id(
    session: AsyncSession, user_id: UUID, values: DocumentCreate
) -> UUID | None:
    """Find the document that an earlier request created with the same `id` or `file_id`."""
    ownership = (Document.uploader_id == user_id) & (Document.shoot_id == values.shoot_id)
    if await is_retried_create(session, Document.id, values.id, ownership=ownership):
        return values.id
    document = await session.scalar(select(Document).filter_by(file_id=values.file_id))
    if document is None:
        return None
    if (document.uploader_id, document.shoot_id) != (user_id, values.shoot_id):
        raise UploadNotFoundError
    return document.id


async def create_document(
    session: AsyncSession, user_id: UUID, values: DocumentCreate
) -> ShootDocument:
    shoot = await require_editor(session, values.shoot_id, user_id, for_update=True)
    if retried_id := await _find_retried_document_id(session, user_id, values):
        return await get_document(session, retried_id)
    await require_own_file(session, values.file_id, user_id, FilePurpose.DOCUMENT)
    await enforce_row_limit(
        session, Document.shoot_id == shoot.id, MAX_DOCUMENTS_PER_SHOOT, DocumentLimitError
    )

    row = Document(uploader_id=user_id, **values.model_dump())
    if row.category is not DocumentCategory.CALL_SHEET:
        row.shoot_date = None
    session.add(row)
    document = await get_document(session, row.id)
    await publish_shoot_event(session, EventType.DOCUMENT_ADDED, shoot.id)
    await notify_crew(session, shoot, document)
    return document


async def delete_document(session: AsyncSession, document_id: UUID, user_id: UUID) -> None:
    shoot_id = (await require_document(session, document_id)).shoot_id
    shoot = await require_member(session, shoot_id, user_id, for_update=True)
    # Another request can delete the document during the wait for the lock.
    document = await require_document(session, document_id)
    if user_id not in (document.uploader_id, shoot.owner_id):
        raise UploaderRequiredError
    await session.delete(document)
    await delete_files(session, StoredFile.id == document.file_id)
    await publish_shoot_event(session, EventType.DOCUMENT_DELETED, shoot_id)


async def mark_call_sheets_outdated(
    session: AsyncSession, shoot_id: UUID, dates: set[date]
) -> None:
    await session.execute(
        update(Document)
        .where(Document.shoot_id == shoot_id, Document.shoot_date.in_(dates))
        .values(is_outdated=True)
    )
