"""The account row lock, taken before any attempt counter or shoot.

It serializes logins, code attempts and credential changes, so that a login cannot start a session
with a password that a concurrent request is replacing.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.errors import AccountNotFoundError
from crewlight.auth.models import Account
from crewlight.core.queries import require_scalar

_SELECT_WITH_LOCK = select(Account).with_for_update(key_share=True)


async def find_and_lock_account(session: AsyncSession, email: str) -> Account | None:
    return (await session.scalars(_SELECT_WITH_LOCK.filter_by(email=email))).one_or_none()


async def lock_account(session: AsyncSession, account_id: UUID) -> Account:
    return await require_scalar(
        session, _SELECT_WITH_LOCK.filter_by(id=account_id), AccountNotFoundError
    )
