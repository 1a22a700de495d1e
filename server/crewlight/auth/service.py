from datetime import timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.errors import AccountSuspendedError, EmailTakenError, InvalidCredentialsError
from crewlight.auth.locking import find_and_lock_account
from crewlight.auth.models import Account, AuthSession
from crewlight.auth.passwords import hash_password, verify_password
from crewlight.auth.schemas import Credentials, Registration, TokenPair
from crewlight.auth.sessions import end_auth_sessions, start_auth_session
from crewlight.auth.throttling import RateLimit, record_attempt, reset_attempts
from crewlight.auth.tokens import TokenType, decode_token
from crewlight.core.i18n import Language

LOGIN_RATE_LIMIT = RateLimit("login", max_attempts=10, window=timedelta(minutes=15))


async def register_account(
    session: AsyncSession, registration: Registration, language: Language
) -> TokenPair:
    password_hash = await hash_password(registration.password)
    account_id = await session.scalar(
        insert(Account)
        .values(email=registration.email, password_hash=password_hash, language=language)
        .on_conflict_do_nothing(index_elements=[Account.email])
        .returning(Account.id)
    )
    if account_id is None:
        raise EmailTakenError
    return start_auth_session(session, account_id)


async def log_in(session: AsyncSession, credentials: Credentials) -> TokenPair:
    account = await find_and_lock_account(session, credentials.email)
    await record_attempt(session, LOGIN_RATE_LIMIT, credentials.email)
    if account is None or not await verify_password(credentials.password, account.password_hash):
        raise InvalidCredentialsError
    if account.is_suspended:
        raise AccountSuspendedError
    await reset_attempts(session, LOGIN_RATE_LIMIT, credentials.email)
    return start_auth_session(session, account.id)


async def log_out(session: AsyncSession, refresh_token: str) -> None:
    claims = decode_token(TokenType.REFRESH, refresh_token)
    await end_auth_sessions(session, AuthSession.id == claims.auth_session_id)


async def set_account_language(session: AsyncSession, account_id: UUID, language: Language) -> None:
    await session.execute(update(Account).filter_by(id=account_id).values(language=language))
