from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.codes import consume_code, find_valid_code, record_code_request, send_code
from crewlight.auth.locking import lock_account
from crewlight.auth.models import CodePurpose

PURPOSE = CodePurpose.EMAIL_VERIFICATION


async def send_verification_code(
    session: AsyncSession, account_id: UUID, *, is_resend: bool
) -> None:
    account = await lock_account(session, account_id)
    # Reopening the code sheet must not invalidate the code that the user has just read.
    if is_resend or await find_valid_code(session, account, PURPOSE) is None:
        await record_code_request(session, PURPOSE, account.email)
        await send_code(session, account, PURPOSE)


async def verify_email(session: AsyncSession, account_id: UUID, code: str) -> None:
    account = await lock_account(session, account_id)
    # A retry after a lost response succeeds, although its code is already consumed.
    if not account.is_email_verified:
        await consume_code(session, account, PURPOSE, code)
        account.is_email_verified = True
