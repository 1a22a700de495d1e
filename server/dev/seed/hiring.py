from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update

from crewlight.applications.models import Application
from crewlight.core.clock import get_current_time
from crewlight.positions.models import Position
from crewlight.shoots.permissions import lock_shoot
from crewlight.workflows.listing_sync import sync_listings
from dev.seed.context import SeedContext, SeededShoot, read_rows

Row = dict[str, str]


def _subtract_hours(hour_count: str) -> datetime:
    return get_current_time() - timedelta(hours=float(hour_count))


async def _seed_application(
    context: SeedContext, shoot: SeededShoot, position_id: str, row: Row
) -> None:
    applicant = context.users[row["applicant"]]
    response = await applicant.post("/applications", json=row | {"position_id": position_id})
    application_id = response.json()["id"]
    if action := row["action"]:
        actor = applicant if action == "withdraw" else shoot.owner
        await actor.post(f"/applications/{application_id}/{action}")
    async with context.session_factory.begin() as session:
        await session.execute(
            update(Application)
            .where(Application.id == application_id)
            .values(created_at=_subtract_hours(row["age_hours"]))
        )


async def _seed_position(context: SeedContext, row: Row, application_rows: list[Row]) -> None:
    shoot = context.shoots[row["shoot"]]
    response = await shoot.owner.post("/positions", json=row | {"shoot_id": shoot.id})
    position_id = response.json()["id"]
    for application_row in application_rows:
        if (application_row["shoot"], application_row["position"]) == (row["shoot"], row["title"]):
            await _seed_application(context, shoot, position_id, application_row)
    if row["is_closed"]:
        await shoot.owner.post(f"/positions/{position_id}/close")
    async with context.session_factory.begin() as session:
        await session.execute(
            update(Position)
            .where(Position.id == position_id, Position.listed_at.is_not(None))
            .values(listed_at=_subtract_hours(row["age_hours"]))
        )


async def seed_hiring(context: SeedContext) -> None:
    application_rows = read_rows("applications.csv")
    for row in read_rows("positions.csv"):
        await _seed_position(context, row, application_rows)
    # The API cannot backdate, so Listings has not seen the new values of listed_at.
    async with context.session_factory.begin() as session:
        for shoot in context.shoots.values():
            await sync_listings(session, await lock_shoot(session, UUID(shoot.id)))
