from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.catalog.schemas import Genre
from crewlight.core.clock import get_local_date
from crewlight.core.models import Base, CreationTime, PrimaryKey


class ShootStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    WRAPPED = "wrapped"
    ARCHIVED = "archived"


class Visibility(StrEnum):
    PUBLIC = "public"
    PRIVATE = "private"


# Statuses in which a shoot takes positions, applications and new members.
ACTIVE_STATUSES = (ShootStatus.DRAFT, ShootStatus.PUBLISHED)


class Shoot(Base):
    __tablename__ = "shoots"
    __table_args__ = (
        CheckConstraint("end_date >= start_date", name="date_order"),
        Index(None, "end_date", postgresql_where=text("status = 'published'")),
    )

    id: Mapped[PrimaryKey]
    # None once the owner has deleted their account, which archives the shoot.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    genre: Mapped[Genre]
    description: Mapped[str]
    cover_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"), index=True)
    start_date: Mapped[date]
    end_date: Mapped[date]
    location_city: Mapped[str]
    region: Mapped[str]
    time_zone: Mapped[str]
    visibility: Mapped[Visibility]
    status: Mapped[ShootStatus] = mapped_column(default=ShootStatus.DRAFT)
    safety_note: Mapped[str | None]
    nearest_hospital: Mapped[str | None]
    # Its owner never published it, so wrapping does not give it a public page.
    is_wrapped_draft: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Set by an operator. A hidden shoot behaves as a private one.
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    @property
    def has_ended(self) -> bool:
        return self.end_date < get_local_date(self.time_zone)


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("shoot_id", "user_id"),)

    id: Mapped[PrimaryKey]
    shoot_id: Mapped[UUID] = mapped_column(ForeignKey("shoots.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # A trade id or free text; see catalog/roles.py.
    role: Mapped[str]
    is_editor: Mapped[bool] = mapped_column(default=False)
    joined_at: Mapped[CreationTime]
