from urllib.parse import quote

from fastapi import Response
from fastapi.responses import StreamingResponse
from sqlalchemy.ext.asyncio import async_object_session

from crewlight.core.exports import ExportedFile
from crewlight.files.inspection import JPEG_MIME
from crewlight.files.models import StoredFile
from crewlight.files.names import normalize_file_name
from crewlight.files.store import FileStore, FileVariant

# The `responses` argument of a route that returns a file.
BINARY_RESPONSES: dict[int | str, dict[str, object]] = {
    200: {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}
}


def build_download_headers(file_name: str | None = None) -> dict[str, str]:
    """Return the headers of a private download, which no HTTP cache may keep."""
    headers = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}
    if file_name:
        encoded_name = quote(normalize_file_name(file_name), safe="")
        headers["Content-Disposition"] = f"attachment; filename*=UTF-8''{encoded_name}"
    return headers


def build_export_response(file: ExportedFile) -> Response:
    return Response(file.content, media_type=file.mime, headers=build_download_headers(file.name))


async def stream_file(
    file_store: FileStore, file: StoredFile, variant: FileVariant, headers: dict[str, str]
) -> StreamingResponse:
    if session := async_object_session(file):
        # Requests that wait for an unresponsive store would otherwise exhaust the connection pool.
        await session.close()
    chunks, size_bytes = await file_store.read_variant(file.id, variant)
    return StreamingResponse(
        chunks,
        media_type=file.mime if variant is FileVariant.ORIGINAL else JPEG_MIME,
        headers={**headers, "Content-Length": str(size_bytes)},
    )
