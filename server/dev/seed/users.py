from httpx import Response
from sqlalchemy import update

from crewlight.auth.models import Account
from dev.api_client import ApiClient
from dev.seed.context import SeedContext, read_rows

UNVERIFIED_USER_KEYS = ["luc", "rayan", "zoe"]


async def _raise_for_error(response: Response) -> None:
    if response.is_error:
        body = await response.aread()
        raise RuntimeError(f"Seed request to {response.url.path} failed: {body.decode()}")


async def _verify_emails(context: SeedContext) -> None:
    unverified_emails = [context.users[key].email for key in UNVERIFIED_USER_KEYS]
    # Not through the API, whose codes only the worker delivers.
    async with context.session_factory.begin() as session:
        await session.execute(
            update(Account)
            .where(Account.email.not_in(unverified_emails))
            .values(is_email_verified=True)
        )


async def seed_users(context: SeedContext) -> None:
    for index, row in enumerate(read_rows("users.csv")):
        client = context.users[row["key"]] = ApiClient(context.app)
        client.event_hooks["response"].append(_raise_for_error)
        await client.register_account(f"{row['key']}@example.com")
        # 06 39 98 is a range reserved for fiction.
        phone = f"+3363998{1204 + index * 173}"
        await client.put("/users/me", json={**row, "trades": row["trades"].split(), "phone": phone})
    await _verify_emails(context)
