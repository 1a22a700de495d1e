"""Changes of email and password by a signed-in account."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.codes import delete_codes
from crewlight.auth.errors import EmailTakenError, UnchangedEmailError, WrongPasswordError
from crewlight.auth.locking import lock_account
from crewlight.auth.mails import EMAIL_CHANGED_MAIL, PASSWORD_CHANGED_MAIL, enqueue_account_mail
from crewlight.auth.models import Account, AuthSession
from crewlight.auth.passwords import hash_password, verify_password
from crewlight.auth.schemas import EmailChange, PasswordChange
from crewlight.auth.sessions import end_auth_sessions
from crewlight.auth.throttling import RateLimit, record_attempt, reset_attempts
from crewlight.auth.tokens import TokenClaims

CONFIRMATION_RATE_LIMIT = RateLimit(
    "password_confirmation", max_attempts=5, window=timedelta(minutes=15)
)


async def confirm_password(session: AsyncSession, account_id: UUID, password: str) -> Account:
    """Lock and return the account, or raise if `password` is not its current password."""
    account = await lock_account(session, account_id)
    await record_attempt(session, CONFIRMATION_RATE_LIMIT, account.email)
    if not await verify_password(password, account.password_hash):
        raise WrongPasswordError
    await reset_attempts(session, CONFIRMATION_RATE_LIMIT, account.email)
    return account


async def replace_password(
    session: AsyncSession, account: Account, password: str, kept_auth_session_id: UUID | None = None
) -> None:
    """Set `password`, and revoke every code and every session but `kept_auth_session_id`."""
    account.password_hash = await hash_password(password)
    await delete_codes(session, account)
    await end_auth_sessions(
        session, (AuthSession.account_id == account.id) & (AuthSession.id != kept_auth_session_id)
    )
    if account.is_email_verified:
        enqueue_account_mail(session, account, PASSWORD_CHANGED_MAIL)


async def change_password(
    session: AsyncSession, claims: TokenClaims, change: PasswordChange
) -> None:
    account = await confirm_password(session, claims.account_id, change.current_password)
    await replace_password(session, account, change.new_password, claims.auth_session_id)


async def change_email(session: AsyncSession, account_id: UUID, change: EmailChange) -> None:
    account = await confirm_password(session, account_id, change.current_password)
    if change.email == account.email:
        raise UnchangedEmailError
    if await session.scalar(select(exists().where(Account.email == change.email))):
        raise EmailTakenError
    # An unverified address can be a typo, whose holder must not learn the new one.
    if account.is_email_verified:
        enqueue_account_mail(session, account, EMAIL_CHANGED_MAIL, email=change.email)
    account.email = change.email
    account.is_email_verified = False
    await delete_codes(session, account)
