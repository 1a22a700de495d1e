"""Password reset. Every response is the same whether or not the address has an account."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.codes import consume_code, record_code_request, send_code
from crewlight.auth.credentials import CONFIRMATION_RATE_LIMIT, replace_password
from crewlight.auth.errors import AccountSuspendedError, InvalidCodeError
from crewlight.auth.locking import find_and_lock_account
from crewlight.auth.models import CodePurpose
from crewlight.auth.schemas import PasswordReset, TokenPair
from crewlight.auth.service import LOGIN_RATE_LIMIT
from crewlight.auth.sessions import start_auth_session
from crewlight.auth.throttling import reset_attempts


async def send_reset_code(session: AsyncSession, email: str) -> None:
    account = await find_and_lock_account(session, email)
    await record_code_request(session, CodePurpose.PASSWORD_RESET, email)
    if account:
        await send_code(session, account, CodePurpose.PASSWORD_RESET)


async def reset_password(session: AsyncSession, reset: PasswordReset) -> TokenPair:
    account = await find_and_lock_account(session, reset.email)
    if account is None:
        raise InvalidCodeError
    await consume_code(session, account, CodePurpose.PASSWORD_RESET, reset.code)
    if account.is_suspended:
        raise AccountSuspendedError
    # The code proves access to the mailbox.
    account.is_email_verified = True
    await replace_password(session, account, reset.new_password)
    for rate_limit in (LOGIN_RATE_LIMIT, CONFIRMATION_RATE_LIMIT):
        await reset_attempts(session, rate_limit, account.email)
    return start_auth_session(session, account.id)
