import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import StreamingResponse
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from crewlight.api.dependencies import AppFileStore, CurrentAccountId, DatabaseSession
from crewlight.api.downloads import BINARY_RESPONSES, build_download_headers, stream_file
from crewlight.core.errors import InvalidRequestError
from crewlight.files import service
from crewlight.files.errors import FileStoreUnavailableError
from crewlight.files.models import FilePurpose
from crewlight.files.schemas import UploadedFile
from crewlight.files.store import FileVariant

logger = logging.getLogger(__name__)
router = APIRouter(tags=["files"])

UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["file", "purpose"],
    "properties": {
        "file": {"type": "string", "format": "binary", "maxLength": service.MAX_FILE_BYTES},
        "purpose": {"type": "string", "enum": list(FilePurpose)},
    },
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}


@asynccontextmanager
async def _open_form(request: Request) -> AsyncIterator[FormData]:
    try:
        async with request.form(max_files=1, max_fields=4) as form:
            yield form
    except ClientDisconnect as error:
        raise InvalidRequestError from error
    except OSError as error:
        logger.exception("Spooling an upload to the temporary directory failed")
        raise FileStoreUnavailableError from error


# The form is not a parameter, because FastAPI would spool it to disk before authentication.
@router.post("/files", status_code=201, openapi_extra={"requestBody": UPLOAD_BODY})
async def create_file(
    request: Request,
    session: DatabaseSession,
    file_store: AppFileStore,
    account_id: CurrentAccountId,
) -> UploadedFile:
    # Return the connection to the pool while a slow client sends the body.
    await session.rollback()
    async with _open_form(request) as form:
        file, purpose = form.get("file"), form.get("purpose")
        if not isinstance(file, UploadFile) or purpose not in list(FilePurpose):
            raise InvalidRequestError
        return await service.store_file(
            session, file_store, account_id, file.file, FilePurpose(str(purpose))
        )


@router.get("/files/{file_id}/original", responses=BINARY_RESPONSES)
async def download_unattached_file(
    file_id: UUID, session: DatabaseSession, file_store: AppFileStore, account_id: CurrentAccountId
) -> StreamingResponse:
    """Serve a document upload to its uploader, until it is attached to a shoot."""
    file = await service.require_unattached_file(session, file_id, account_id)
    return await stream_file(file_store, file, FileVariant.ORIGINAL, build_download_headers())


@router.get("/files/{file_id}/{variant}", responses=BINARY_RESPONSES)
async def download_image(
    file_id: UUID,
    variant: Literal["preview", "thumbnail"],
    session: DatabaseSession,
    file_store: AppFileStore,
) -> StreamingResponse:
    file = await service.require_public_image(session, file_id)
    headers = {"Cache-Control": "public, max-age=2592000, immutable"}
    return await stream_file(file_store, file, FileVariant(variant), headers)
