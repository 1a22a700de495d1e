from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from crewlight.api.dependencies import AppFileStore, CurrentUserId, DatabaseSession
from crewlight.api.downloads import BINARY_RESPONSES, build_download_headers, stream_file
from crewlight.core.pagination import Page, PageParams
from crewlight.documents import queries, service
from crewlight.documents.schemas import DocumentCreate, ShootDocument
from crewlight.files.store import FileVariant

router = APIRouter(tags=["documents"])


@router.get("/shoots/{shoot_id}/documents")
async def list_documents(
    shoot_id: UUID,
    params: Annotated[PageParams, Query()],
    session: DatabaseSession,
    user_id: CurrentUserId,
) -> Page[ShootDocument]:
    return await queries.list_documents(session, shoot_id, user_id, params)


@router.post("/documents", status_code=201)
async def create_document(
    values: DocumentCreate, session: DatabaseSession, user_id: CurrentUserId
) -> ShootDocument:
    return await service.create_document(session, user_id, values)


@router.delete("/documents/{document_id}", status_code=204)
async def delete_document(
    document_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> None:
    await service.delete_document(session, document_id, user_id)


@router.get("/documents/{document_id}/{variant}", responses=BINARY_RESPONSES)
async def download_document(
    document_id: UUID,
    variant: FileVariant,
    session: DatabaseSession,
    file_store: AppFileStore,
    user_id: CurrentUserId,
) -> StreamingResponse:
    document, file = await queries.require_download(session, document_id, user_id)
    headers = build_download_headers(document.name if variant is FileVariant.ORIGINAL else None)
    return await stream_file(file_store, file, variant, headers)
