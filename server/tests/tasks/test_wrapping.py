import pytest
from sqlalchemy import text

from crewlight.shoots.models import Shoot
from crewlight.tasks.wrapping import wrap_ended_shoots
from tests.support.shoots import create_shoot
from tests.support.users import update_row

FAILING_TITLE = "Cannot wrap"


@pytest.fixture
async def failing_constraint(app):
    """Make the database refuse to wrap a shoot with FAILING_TITLE."""
    condition = f"title <> '{FAILING_TITLE}' OR status <> 'wrapped'"
    async with app.state.session_factory.begin() as session:
        await session.execute(text(f"ALTER TABLE shoots ADD CONSTRAINT fault CHECK ({condition})"))
    yield
    async with app.state.session_factory.begin() as session:
        await session.execute(text("ALTER TABLE shoots DROP CONSTRAINT fault"))


@pytest.mark.usefixtures("failing_constraint")
async def test_failing_shoot_does_not_stop_the_job(app, owner, job_context):
    shoots = [await create_shoot(owner, title=title) for title in (FAILING_TITLE, "Low Tide")]
    for shoot in shoots:
        await update_row(app, Shoot, shoot["id"], start_date="2020-01-01", end_date="2020-01-02")

    await wrap_ended_shoots(job_context)

    statuses = [(await owner.get(f"/shoots/{shoot['id']}")).json()["status"] for shoot in shoots]
    assert statuses == ["published", "wrapped"]
