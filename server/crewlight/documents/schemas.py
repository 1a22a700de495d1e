from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from crewlight.core.idempotency import IdempotentCreate
from crewlight.core.schemas import CalendarDate, Schema
from crewlight.documents.models import DocumentCategory
from crewlight.files.names import MAX_NAME_BYTES, normalize_file_name

DocumentName = Annotated[
    str,
    Field(min_length=1, max_length=MAX_NAME_BYTES),
    BeforeValidator(lambda value: normalize_file_name(value) if isinstance(value, str) else value),
]


class RevisionStatus(StrEnum):
    CURRENT = "current"
    REPLACED = "replaced"


class DocumentCreate(IdempotentCreate):
    shoot_id: UUID
    file_id: UUID
    name: DocumentName
    category: DocumentCategory = DocumentCategory.OTHER
    shoot_date: CalendarDate | None = Field(default=None, description="Kept for call sheets only.")


class ShootDocument(Schema):
    id: UUID
    shoot_id: UUID
    uploader_id: UUID | None
    uploader_name: str | None
    name: str
    category: DocumentCategory
    shoot_date: date | None
    revision_status: RevisionStatus | None = Field(description="Null without a shoot_date.")
    is_outdated: bool = Field(description="The schedule of shoot_date changed after created_at.")
    file_url: str
    preview_url: str | None
    thumbnail_url: str | None
    mime: str
    size_bytes: int
    created_at: datetime
