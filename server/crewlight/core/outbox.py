"""Side effects recorded in the caller's transaction and performed later by the worker."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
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
    footer: str | None = None
    # Its delivery discards the recipient's earlier, undelivered mails with the same key.
    collapse_key: str | None = None


class RecipientRefusedError(Exception):
    """A Mailer raises this when the recipient's mailbox does not exist, so no retry can succeed."""


class PushBatch(Schema):
    # One position can alert thousands of users. Their own queue keeps a call from waiting for them.
    kind: Literal["push", "match_push"] = "push"
    notification_ids: list[UUID]


class FileDeletion(Schema):
    kind: Literal["file_deletion"] = "file_deletion"
    file_id: UUID


OutboxPayload = Mail | PushBatch | FileDeletion
# Each kind is a separate queue.
PAYLOAD_KINDS = ("mail", "push", "match_push", "file_deletion")


class OutboxMessage(Base):
    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "kind", "next_attempt_at"),)

    id: Mapped[PrimaryKey]
    kind: Mapped[str]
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
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[CreationTime]


def enqueue_message(
    session: AsyncSession,
    payload: OutboxPayload,
    account_id: UUID | None = None,
    actor_id: UUID | None = None,
) -> OutboxMessage:
    message = OutboxMessage(
        kind=payload.kind,
        payload=payload.model_dump(mode="json"),
        account_id=account_id,
        actor_id=actor_id,
    )
    session.add(message)
    return message
