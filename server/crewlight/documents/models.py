from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.models import Base, CreationTime, PrimaryKey


class DocumentCategory(StrEnum):
    CALL_SHEET = "call_sheet"
    SCHEDULE = "schedule"
    PHOTO = "photo"
    PDF = "pdf"
    OTHER = "other"


class Document(Base):
    __tablename__ = "documents"
    __table_args__ = (
        CheckConstraint("shoot_date IS NULL OR category = 'call_sheet'", name="dated_call_sheet"),
        Index(None, "shoot_id", "created_at", "id"),
        Index(
            None,
            "shoot_id",
            "shoot_date",
            "created_at",
            postgresql_where=text("shoot_date IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    shoot_id: Mapped[UUID] = mapped_column(ForeignKey("shoots.id", ondelete="CASCADE"))
    # None once the uploader has deleted their account; the crew keeps the document.
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id"), unique=True)
    name: Mapped[str]
    category: Mapped[DocumentCategory]
    shoot_date: Mapped[date | None]
    # Set on a call sheet when the schedule of its shoot_date changes.
    is_outdated: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]
