from httpx import Response

from dev.api_client import ApiClient
from dev.seed.context import SeedContext, read_rows


async def _raise_for_refusal(response: Response) -> None:
    if response.is_error:
        body = await response.aread()
        raise RuntimeError(f"Seed request to {response.url.path} failed: {body.decode()}")


async def seed_users(context: SeedContext) -> None:
    for index, row in enumerate(read_rows("users.csv")):
        client = context.users[row["key"]] = ApiClient(context.app)
        client.event_hooks["response"].append(_raise_for_refusal)
        await client.register_account(f"{row['key']}@example.com")
        # 06 39 98 is a range reserved for fiction.
        phone = f"+3363998{1204 + index * 173}"
        await client.put("/users/me", json={**row, "trades": row["trades"].split(), "phone": phone})
