from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.models import Base, CreationTime, PrimaryKey


class NotificationType(StrEnum):
    MATCH = "match"
    APPLICATION = "application"
    INVITE = "invite"
    DOCUMENT = "document"
    CALL = "call"
    SHOOT = "shoot"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
        Index(None, "actor_id", postgresql_where=text("actor_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[NotificationType]
    target_id: Mapped[UUID]
    target_path: Mapped[str]
    # Keyed by language.
    title: Mapped[dict[str, str]] = mapped_column(JSONB)
    body: Mapped[dict[str, str]] = mapped_column(JSONB)
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class NotificationPrefs(Base):
    """A user without a row receives everything."""

    __tablename__ = "notification_prefs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    disabled_types: Mapped[list[str]]
    is_mail_enabled: Mapped[bool]
