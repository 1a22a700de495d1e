from uuid import uuid4

from sqlalchemy import update

from crewlight.auth.models import Account
from dev.api_client import ApiClient


async def create_account(app):
    """Return a client that is signed in but has no profile."""
    client = ApiClient(app)
    await client.register_account(f"{uuid4().hex}@example.org")
    return client


async def create_user(app, is_email_verified=True, **profile):
    client = await create_account(app)
    body = {"display_name": "Maëlle Guérin", "trades": ["gaffer"], **profile}
    (await client.put("/users/me", json=body)).raise_for_status()
    await update_row(app, Account, client.id, is_email_verified=is_email_verified)
    return client


async def update_row(app, model, row_id, **values):
    """Arrange a state that the API cannot reach directly."""
    async with app.state.session_factory.begin() as session:
        await session.execute(update(model).where(model.id == row_id).values(values))
