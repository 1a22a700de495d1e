from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.models import Base, CreationTime, PrimaryKey


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]


class ReportTargetType(StrEnum):
    PROFILE = "profile"
    LISTING = "listing"
    DOCUMENT = "document"


class ReportReason(StrEnum):
    SCAM = "scam"
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    MISLEADING = "misleading"
    OTHER = "other"


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "target_type", "target_id"),
        Index(None, "created_at"),
    )

    id: Mapped[PrimaryKey]
    # A report outlives its reporter's account, because the reported content does.
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # The target's name at the time of the report; its author can rename or delete it afterwards.
    target_name: Mapped[str]
    # The profile's user, the listing's owner or the document's uploader.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    shoot_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("shoots.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[ReportReason]
    details: Mapped[str]
    created_at: Mapped[CreationTime]


class ShootTakedown(Base):
    """A shoot that an operator hid. It stays hidden when its owner's suspension is lifted."""

    __tablename__ = "shoot_takedowns"

    shoot_id: Mapped[UUID] = mapped_column(
        ForeignKey("shoots.id", ondelete="CASCADE"), primary_key=True
    )
