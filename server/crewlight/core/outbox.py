"""Side effects recorded in the caller's transaction and performed later by the worker."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.clock import get_current_time
from crewlight.core.i18n import Language
from crewlight.core.models import Base, CreationTime, PrimaryKey
from crewlight.core.schemas import Schema


class MailButton(Schema):
    label: str
    url: str


class Mail(Schema):
    """A mail in plain text, already translated. The subject is also its heading."""

    kind: Literal["mail"] = "mail"
    recipient: str
    language: Language
    subject: str
    paragraphs: list[str]
    # Shown in large type: a code or a call time.
    highlight: str | None = None
    button: MailButton | None = None


class PushBatch(Schema):
    kind: Literal["push"] = "push"
    notification_ids: list[UUID]


class FileDeletion(Schema):
    kind: Literal["file_deletion"] = "file_deletion"
    file_id: UUID


OutboxPayload = Mail | PushBatch | FileDeletion


class OutboxMessage(Base):
    __tablename__ = "outbox_messages"

    id: Mapped[PrimaryKey]
    payload: Mapped[dict[str, object]] = mapped_column(JSONB)
    # The recipient of a mail. Deleting the account deletes its unsent mail.
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    # The user whom a mail names. Deleting that account also deletes the mail.
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    created_at: Mapped[CreationTime]


def enqueue_message(
    session: AsyncSession,
    payload: OutboxPayload,
    account_id: UUID | None = None,
    actor_id: UUID | None = None,
) -> None:
    session.add(
        OutboxMessage(
            payload=payload.model_dump(mode="json"), account_id=account_id, actor_id=actor_id
        )
    )
