from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.models import Base, CreationTime, PrimaryKey


class FilePurpose(StrEnum):
    # Public, re-encoded without metadata; the original is discarded.
    IMAGE = "image"
    # Private to a shoot; the original is kept byte for byte.
    DOCUMENT = "document"


class StoredFile(Base):
    __tablename__ = "files"
    __table_args__ = (Index(None, "uploader_id", "created_at"),)

    id: Mapped[PrimaryKey]
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"))
    purpose: Mapped[FilePurpose]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    # Whether the preview and thumbnail variants exist.
    has_preview: Mapped[bool]
    created_at: Mapped[CreationTime]
