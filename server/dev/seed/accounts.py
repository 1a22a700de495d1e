from sqlalchemy import update

from crewlight.auth.models import Account
from dev.seed.context import SeedContext

UNVERIFIED_USER_KEYS = ["luc", "rayan", "zoe"]


async def seed_accounts(context: SeedContext) -> None:
    unverified_emails = [context.users[key].email for key in UNVERIFIED_USER_KEYS]
    # Not through the API, whose codes only the worker delivers.
    async with context.session_factory.begin() as session:
        await session.execute(
            update(Account)
            .where(Account.email.not_in(unverified_emails))
            .values(is_email_verified=True)
        )
