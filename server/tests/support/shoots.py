from uuid import UUID

from sqlalchemy import insert

from crewlight.auth.models import Account
from crewlight.catalog.service import REGIONS
from crewlight.shoots.models import Membership, Shoot, ShootStatus
from crewlight.shoots.schemas import ShootCreate, build_shoot_summary
from crewlight.users.models import User
from tests.support.users import create_user, generate_email


def build_shoot_body(**overrides):
    """The dates are fixed and far in the future. The first of the ten days is a Wednesday."""
    return {
        "title": "The Last Keeper",
        "genre": "short_film",
        "start_date": "2090-03-08",
        "end_date": "2090-03-17",
        "location_city": "Brest",
        "region": "FR-BRE",
        **overrides,
    }


async def create_draft(owner, **overrides):
    response = await owner.post("/shoots", json=build_shoot_body(**overrides))
    return response.raise_for_status().json()


async def create_shoot(owner, **overrides):
    """Return a published shoot. It skips HTTP, because most tests need one."""
    values = ShootCreate(**build_shoot_body(**overrides))
    values.time_zone = REGIONS[values.region].time_zone
    owner_id = UUID(owner.id)
    shoot = Shoot(owner_id=owner_id, status=ShootStatus.PUBLISHED, **values.model_dump())
    async with owner.app.state.session_factory.begin() as session:
        session.add(shoot)
        await session.flush()
        session.add(Membership(shoot_id=shoot.id, user_id=owner_id, role="producer"))
    return build_shoot_summary(shoot).model_dump(mode="json")


async def add_member(app, shoot, user=None, role="electrician", is_editor=False, **profile):
    """Add `user`, or a new user with `profile`, to the shoot and return their client."""
    user = user or await create_user(app, **profile)
    async with app.state.session_factory.begin() as session:
        session.add(
            Membership(shoot_id=shoot["id"], user_id=user.id, role=role, is_editor=is_editor)
        )
    return user


async def insert_members(app, shoot, member_count):
    accounts = [
        {"email": generate_email(), "password_hash": "", "language": "en"}
        for _ in range(member_count)
    ]
    profile = {"display_name": "Extra", "sort_name": "extra", "trades": [], "search_vector": ""}
    async with app.state.session_factory.begin() as session:
        user_ids = (await session.scalars(insert(Account).returning(Account.id), accounts)).all()
        await session.execute(insert(User), [{"id": user_id, **profile} for user_id in user_ids])
        session.add_all(
            Membership(shoot_id=shoot["id"], user_id=user_id, role="actor") for user_id in user_ids
        )
