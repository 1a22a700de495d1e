from crewlight.shoots.models import Membership
from dev.seed.context import format_relative_date
from tests.support.users import create_user


def build_shoot_body(**overrides):
    return {
        "title": "The Last Keeper",
        "genre": "short_film",
        "start_date": format_relative_date(30),
        "end_date": format_relative_date(40),
        "location_city": "Brest",
        "region": "FR-BRE",
        **overrides,
    }


async def create_draft(owner, **overrides):
    response = await owner.post("/shoots", json=build_shoot_body(**overrides))
    return response.raise_for_status().json()


async def create_shoot(owner, **overrides):
    draft = await create_draft(owner, **overrides)
    return (await owner.post(f"/shoots/{draft['id']}/publish")).raise_for_status().json()


async def add_member(app, shoot, user=None, role="electrician", is_editor=False, **profile):
    """Add `user`, or a new user with `profile`, to the shoot and return their client."""
    user = user or await create_user(app, **profile)
    async with app.state.session_factory.begin() as session:
        session.add(
            Membership(shoot_id=shoot["id"], user_id=user.id, role=role, is_editor=is_editor)
        )
    return user
