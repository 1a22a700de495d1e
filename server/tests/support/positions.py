from datetime import date

from sqlalchemy import insert

from crewlight.positions.models import Position


def build_position_body(shoot, **overrides):
    return {"shoot_id": shoot["id"], "trade": "gaffer", "title": "Gaffer", **overrides}


async def create_position(owner, shoot, **overrides):
    response = await owner.post("/positions", json=build_position_body(shoot, **overrides))
    return response.raise_for_status().json()


async def insert_positions(app, shoot, row_count, **overrides):
    """Insert identical positions without listing them, and return their ids."""
    row = build_position_body(
        shoot,
        kind="job",
        description="",
        currency="EUR",
        available_from=date.fromisoformat(shoot["start_date"]),
        headcount=1,
        **overrides,
    )
    async with app.state.session_factory.begin() as session:
        ids = await session.scalars(insert(Position).returning(Position.id), [row] * row_count)
    return [str(position_id) for position_id in ids]


async def list_positions(user, shoot):
    response = await user.get(f"/shoots/{shoot['id']}/positions")
    return response.raise_for_status().json()["items"]


async def create_application(user, position, **overrides):
    response = await user.post("/applications", json={"position_id": position["id"], **overrides})
    return response.raise_for_status().json()


async def hire_user(owner, user, position):
    """Apply as `user`, accept as `owner` and return the accepted application."""
    application = await create_application(user, position)
    response = await owner.post(f"/applications/{application['id']}/accept")
    return response.raise_for_status().json()


async def list_my_applications(user):
    return (await user.get("/applications")).raise_for_status().json()["items"]


async def list_received_applications(owner, position):
    response = await owner.get(f"/positions/{position['id']}/applications")
    return response.raise_for_status().json()["items"]
