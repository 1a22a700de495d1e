from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.i18n import Language
from crewlight.core.models import Base, CreationTime, PrimaryKey


class Account(Base):
    """Credentials. Profile setup adds the User row, which has the same id."""

    __tablename__ = "accounts"
    __table_args__ = (Index("ix_accounts_suspended", "id", postgresql_where=text("is_suspended")),)

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    language: Mapped[Language]
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    is_suspended: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class AuthSession(Base):
    """One signed-in device. Its tokens are valid only while this row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreationTime]


class AttemptCounter(Base):
    __tablename__ = "attempt_counters"

    # A SHA-256 digest of the action and the email address.
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class CodePurpose(StrEnum):
    EMAIL_VERIFICATION = "email_verification"
    PASSWORD_RESET = "password_reset"


class MailedCode(Base):
    """The latest code of one purpose that was mailed to an account. Using it deletes the row."""

    __tablename__ = "mailed_codes"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
