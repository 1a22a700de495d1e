from uuid import UUID

from crewlight.core.links import build_public_url
from crewlight.core.schemas import Schema
from crewlight.files.store import FileVariant


class UploadedFile(Schema):
    id: UUID
    url: str
    mime: str
    size_bytes: int


def build_file_url(file_id: UUID, variant: FileVariant) -> str:
    return build_public_url(f"/files/{file_id}/{variant}")


def build_image_url(file_id: UUID | None) -> str | None:
    return build_file_url(file_id, FileVariant.PREVIEW) if file_id else None


def build_thumbnail_url(file_id: UUID | None) -> str | None:
    return build_file_url(file_id, FileVariant.THUMBNAIL) if file_id else None
