from uuid import UUID

from sqlalchemy import Select, exists, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from crewlight.core.links import build_public_url
from crewlight.core.pagination import Page, PageParams, fetch_page
from crewlight.documents.errors import DocumentNotFoundError
from crewlight.documents.models import Document
from crewlight.documents.schemas import RevisionStatus, ShootDocument
from crewlight.files.models import StoredFile
from crewlight.files.store import FileVariant
from crewlight.shoots.permissions import require_member
from crewlight.users.models import User


def _select_documents() -> Select[Document, StoredFile, str, bool]:
    newer_document = aliased(Document)
    is_replaced = exists().where(
        newer_document.shoot_id == Document.shoot_id,
        newer_document.shoot_date == Document.shoot_date,
        tuple_(newer_document.created_at, newer_document.id)
        > tuple_(Document.created_at, Document.id),
    )
    return (
        select(Document, StoredFile, User.display_name, is_replaced)
        .join(StoredFile, StoredFile.id == Document.file_id)
        .outerjoin(User, User.id == Document.uploader_id)
    )


def _build_document(
    document: Document, file: StoredFile, uploader_name: str | None, is_replaced: bool
) -> ShootDocument:
    base_url = build_public_url(f"/documents/{document.id}")
    revision_status = RevisionStatus.REPLACED if is_replaced else RevisionStatus.CURRENT
    return ShootDocument(
        id=document.id,
        shoot_id=document.shoot_id,
        uploader_id=document.uploader_id,
        uploader_name=uploader_name,
        name=document.name,
        category=document.category,
        shoot_date=document.shoot_date,
        revision_status=revision_status if document.shoot_date else None,
        is_outdated=document.is_outdated,
        file_url=f"{base_url}/{FileVariant.ORIGINAL}",
        preview_url=f"{base_url}/{FileVariant.PREVIEW}" if file.has_preview else None,
        thumbnail_url=f"{base_url}/{FileVariant.THUMBNAIL}" if file.has_preview else None,
        mime=file.mime,
        size_bytes=file.size_bytes,
        created_at=document.created_at,
    )


async def get_document(session: AsyncSession, document_id: UUID) -> ShootDocument:
    """Return an existing document. The caller has checked access."""
    result = await session.execute(_select_documents().where(Document.id == document_id))
    return _build_document(*result.one())


async def list_documents(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, params: PageParams
) -> Page[ShootDocument]:
    await require_member(session, shoot_id, user_id)
    return await fetch_page(
        session,
        _select_documents().where(Document.shoot_id == shoot_id),
        params,
        sort_columns=[Document.created_at, Document.id],
        build_item=_build_document,
        is_descending=True,
    )


async def require_document(session: AsyncSession, document_id: UUID) -> Document:
    document = await session.get(Document, document_id, populate_existing=True)
    if document is None:
        raise DocumentNotFoundError
    return document


async def require_download(
    session: AsyncSession, document_id: UUID, user_id: UUID
) -> tuple[Document, StoredFile]:
    document = await require_document(session, document_id)
    await require_member(session, document.shoot_id, user_id)
    file = await session.get(StoredFile, document.file_id)
    if file is None:
        # A deletion committed after the document was read.
        raise DocumentNotFoundError
    return document, file
