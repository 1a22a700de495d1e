"""Mailed single-use codes. The caller holds the account's lock."""

import hmac
import secrets
import string
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.errors import InvalidCodeError
from crewlight.auth.mails import CODE_MAILS, enqueue_account_mail
from crewlight.auth.models import Account, CodePurpose, MailedCode
from crewlight.auth.throttling import RateLimit, record_attempt
from crewlight.core.clock import get_current_time
from crewlight.core.settings import get_settings

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 30
MAX_CODE_ATTEMPTS = 5
MAX_CODES_PER_HOUR = 5
# With MAX_CODE_ATTEMPTS, this allows 50 guesses a day among a million codes.
MAX_CODES_PER_DAY = 10


def _hash_code(account: Account, purpose: CodePurpose, code: str) -> str:
    # Keyed, because a plain digest of six digits can be reversed by enumeration.
    key = get_settings().jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{account.id}:{code}".encode(), "sha256").hexdigest()


async def record_code_request(session: AsyncSession, purpose: CodePurpose, email: str) -> None:
    for rate_limit in (
        RateLimit(f"{purpose}_daily", MAX_CODES_PER_DAY, timedelta(days=1)),
        RateLimit(f"{purpose}_hourly", MAX_CODES_PER_HOUR, timedelta(hours=1)),
    ):
        await record_attempt(session, rate_limit, email)


async def send_code(session: AsyncSession, account: Account, purpose: CodePurpose) -> None:
    """Mail a new code, which replaces the account's earlier code of the same `purpose`."""
    code = "".join(secrets.choice(string.digits) for _ in range(CODE_DIGIT_COUNT))
    await session.merge(
        MailedCode(
            account_id=account.id,
            purpose=purpose,
            code_hash=_hash_code(account, purpose, code),
            attempt_count=0,
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    enqueue_account_mail(
        session, account, CODE_MAILS[purpose], highlight=code, minutes=CODE_LIFETIME_MINUTES
    )


async def find_valid_code(
    session: AsyncSession, account: Account, purpose: CodePurpose
) -> MailedCode | None:
    mailed_codes = await session.scalars(
        select(MailedCode).where(
            MailedCode.account_id == account.id,
            MailedCode.purpose == purpose,
            MailedCode.expires_at > get_current_time(),
            MailedCode.attempt_count < MAX_CODE_ATTEMPTS,
        )
    )
    return mailed_codes.one_or_none()


async def consume_code(
    session: AsyncSession, account: Account, purpose: CodePurpose, code: str
) -> None:
    """Invalidate `code` if it is correct. Otherwise count the attempt and raise."""
    mailed_code = await find_valid_code(session, account, purpose)
    if mailed_code is None:
        raise InvalidCodeError
    if not hmac.compare_digest(mailed_code.code_hash, _hash_code(account, purpose, code)):
        mailed_code.attempt_count += 1
        raise InvalidCodeError
    await session.delete(mailed_code)


async def delete_codes(session: AsyncSession, account: Account) -> None:
    await session.execute(delete(MailedCode).filter_by(account_id=account.id))
