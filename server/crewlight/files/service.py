import os
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.clock import get_current_time
from crewlight.core.concurrency import run_cpu_bound
from crewlight.core.errors import NotFoundError
from crewlight.core.outbox import FileDeletion, enqueue_message
from crewlight.files.errors import (
    EmptyFileError,
    FileTooLargeError,
    UploadNotFoundError,
    UploadQuotaError,
)
from crewlight.files.inspection import inspect_file
from crewlight.files.models import FilePurpose, StoredFile
from crewlight.files.references import is_unreferenced
from crewlight.files.schemas import UploadedFile, build_file_url
from crewlight.files.store import FileStore, FileVariant

MAX_FILE_MEGABYTES = 25
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024**2
MAX_DAILY_GIGABYTES = 2
INCOMPLETE_UPLOAD_LIFETIME = timedelta(hours=1)


async def _check_upload_quota(session: AsyncSession, uploader_id: UUID, size_bytes: int) -> None:
    uploaded_bytes = await session.scalar(
        select(func.sum(StoredFile.size_bytes)).where(
            StoredFile.uploader_id == uploader_id,
            StoredFile.created_at > get_current_time() - timedelta(days=1),
        )
    )
    if (uploaded_bytes or 0) + size_bytes > MAX_DAILY_GIGABYTES * 1024**3:
        raise UploadQuotaError(max_gigabytes=MAX_DAILY_GIGABYTES)


async def store_file(
    session: AsyncSession,
    file_store: FileStore,
    uploader_id: UUID,
    content: BinaryIO,
    purpose: FilePurpose,
) -> UploadedFile:
    """Validate and store `content`. This commits `session`, so call it before any other write."""
    size_bytes = content.seek(0, os.SEEK_END)
    if size_bytes == 0:
        raise EmptyFileError
    if size_bytes > MAX_FILE_BYTES:
        raise FileTooLargeError(max_megabytes=MAX_FILE_MEGABYTES)
    inspected_file = await run_cpu_bound(inspect_file, content, size_bytes, purpose)
    await _check_upload_quota(session, uploader_id, size_bytes)

    # The store is not transactional. This deletion removes the bytes unless the transaction that
    # adds the row cancels it. Committing also frees the connection while the store is written.
    file_id = uuid4()
    pending_deletion = enqueue_message(session, FileDeletion(file_id=file_id))
    pending_deletion.next_attempt_at = get_current_time() + INCOMPLETE_UPLOAD_LIFETIME
    await session.commit()

    for variant, variant_content in inspected_file.variants.items():
        await file_store.write_variant(file_id, variant, variant_content)
    is_document = purpose is FilePurpose.DOCUMENT
    if is_document:
        content.seek(0)
        await file_store.write_variant(file_id, FileVariant.ORIGINAL, content)
    await session.delete(pending_deletion)
    session.add(
        StoredFile(
            id=file_id,
            uploader_id=uploader_id,
            purpose=purpose,
            mime=inspected_file.mime,
            size_bytes=size_bytes,
            has_preview=bool(inspected_file.variants),
        )
    )
    url = build_file_url(file_id, FileVariant.ORIGINAL if is_document else FileVariant.PREVIEW)
    return UploadedFile(id=file_id, url=url, mime=inspected_file.mime, size_bytes=size_bytes)


async def require_own_file(
    session: AsyncSession, file_id: UUID, uploader_id: UUID, purpose: FilePurpose
) -> StoredFile:
    """Return a file that `uploader_id` may attach: their own upload, made for `purpose`."""
    file = await session.get(StoredFile, file_id)
    if file is None or file.uploader_id != uploader_id or file.purpose is not purpose:
        raise UploadNotFoundError
    return file


async def require_unattached_file(
    session: AsyncSession, file_id: UUID, uploader_id: UUID
) -> StoredFile:
    file = await session.scalar(
        select(StoredFile).filter_by(id=file_id, uploader_id=uploader_id).where(is_unreferenced())
    )
    if file is None:
        raise NotFoundError
    return file


async def require_public_image(session: AsyncSession, file_id: UUID) -> StoredFile:
    file = await session.get(StoredFile, file_id)
    if file is None or file.purpose is not FilePurpose.IMAGE:
        raise NotFoundError
    return file


async def delete_files(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the StoredFile rows that satisfy `condition`; the worker deletes their bytes."""
    file_ids = await session.scalars(delete(StoredFile).where(condition).returning(StoredFile.id))
    for file_id in file_ids:
        enqueue_message(session, FileDeletion(file_id=file_id))


async def delete_unused_image(session: AsyncSession, file_id: UUID) -> None:
    """Delete a detached image at once, unless another row still references it."""
    await session.flush()
    await delete_files(session, (StoredFile.id == file_id) & is_unreferenced())
