"""Sample data, created through the API so that it obeys every rule."""

from sqlalchemy import delete, select

from crewlight.api.app import create_app
from crewlight.auth.models import Account
from crewlight.core.outbox import OutboxMessage
from dev.seed.calls import seed_calls
from dev.seed.context import SeedContext
from dev.seed.crew import seed_crew
from dev.seed.documents import seed_documents
from dev.seed.hiring import seed_hiring
from dev.seed.notifications import backdate_notifications
from dev.seed.profiles import seed_profiles
from dev.seed.schedule import seed_schedule
from dev.seed.shoots import seed_shoots, wrap_past_shoots
from dev.seed.users import seed_users

SEED_STEPS = [
    seed_users,
    seed_profiles,
    seed_shoots,
    seed_hiring,
    seed_crew,
    seed_schedule,
    seed_calls,
    seed_documents,
    wrap_past_shoots,
    backdate_notifications,
]


async def seed_database() -> None:
    """Seed an empty database. One that has accounts is left unchanged."""
    app = create_app()
    async with app.router.lifespan_context(app):
        context = SeedContext(app, app.state.session_factory)
        async with context.session_factory() as session:
            if await session.scalar(select(Account.id).limit(1)):
                return
        for seed_step in SEED_STEPS:
            await seed_step(context)
        # The worker would otherwise print every seeded mail and push at start-up.
        async with context.session_factory.begin() as session:
            await session.execute(delete(OutboxMessage))
