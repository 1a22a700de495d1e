from functools import cache
from uuid import uuid4

import bcrypt
from sqlalchemy import update

from crewlight.auth.models import Account
from crewlight.auth.sessions import start_auth_session
from crewlight.users.schemas import ProfileSetup
from crewlight.workflows.profile_setup import complete_profile_setup
from dev.api_client import PASSWORD, ApiClient


@cache
def get_password_hash():
    return bcrypt.hashpw(PASSWORD.encode(), bcrypt.gensalt(rounds=4)).decode()


def generate_email():
    return f"{uuid4().hex}@example.org"


async def create_account(app):
    """Return a client that is signed in but has no profile."""
    client = ApiClient(app)
    await client.register_account(generate_email())
    return client


async def create_user(app, is_email_verified=True, **profile):
    """Return a signed-in client with a profile. It skips HTTP, because most tests need several."""
    setup = ProfileSetup(**{"display_name": "Maëlle Guérin", "trades": ["gaffer"], **profile})
    account = Account(
        email=generate_email(),
        password_hash=get_password_hash(),
        language="en",
        is_email_verified=is_email_verified,
    )
    client = ApiClient(app)
    async with app.state.session_factory.begin() as session:
        session.add(account)
        await session.flush()
        client.set_credentials(account.email, start_auth_session(session, account.id))
        await complete_profile_setup(session, account.id, setup)
    return client


async def update_row(app, model, row_id, **values):
    """Arrange a state that the API cannot reach directly."""
    async with app.state.session_factory.begin() as session:
        await session.execute(update(model).where(model.id == row_id).values(values))
