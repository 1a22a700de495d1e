from uuid import UUID

from crewlight.core.schemas import Schema
from crewlight.core.settings import get_settings


class UploadedFile(Schema):
    id: UUID
    url: str
    mime: str
    size_bytes: int


def build_file_url(file_id: UUID, variant: str) -> str:
    return f"{get_settings().public_url}/files/{file_id}/{variant}"


def build_image_url(file_id: UUID | None) -> str | None:
    return build_file_url(file_id, "preview") if file_id else None


def build_thumbnail_url(file_id: UUID | None) -> str | None:
    return build_file_url(file_id, "thumbnail") if file_id else None
