from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.catalog.service import REGIONS
from crewlight.core.events import EventType, publish_shoot_event
from crewlight.core.schemas import apply_changes
from crewlight.files.models import FilePurpose
from crewlight.files.service import require_own_file
from crewlight.shoots.errors import DateOrderError
from crewlight.shoots.memberships import add_membership
from crewlight.shoots.models import Shoot, ShootStatus
from crewlight.shoots.schemas import ShootCreate, ShootUpdate
from crewlight.users.models import User


async def _save_shoot(session: AsyncSession, shoot: Shoot, owner_id: UUID) -> None:
    if shoot.end_date < shoot.start_date:
        raise DateOrderError
    if shoot.cover_file_id:
        # A flush of an unknown cover_file_id would violate the foreign key before this check.
        with session.no_autoflush:
            await require_own_file(session, shoot.cover_file_id, owner_id, FilePurpose.IMAGE)
    shoot.time_zone = REGIONS[shoot.region].time_zone or shoot.time_zone
    session.add(shoot)
    await session.flush()


async def create_shoot(session: AsyncSession, owner_id: UUID, values: ShootCreate) -> None:
    await _save_shoot(session, Shoot(owner_id=owner_id, **values.model_dump()), owner_id)
    owner = await session.get_one(User, owner_id)
    await add_membership(session, values.id, owner_id, role=owner.trades[0])


async def update_shoot(
    session: AsyncSession, shoot: Shoot, owner_id: UUID, changes: ShootUpdate
) -> None:
    apply_changes(shoot, changes)
    await _save_shoot(session, shoot, owner_id)
    await publish_shoot_event(session, EventType.SHOOT_UPDATED, shoot.id)


async def set_shoot_status(session: AsyncSession, shoot: Shoot, status: ShootStatus) -> None:
    shoot.status = status
    await publish_shoot_event(session, EventType.SHOOT_UPDATED, shoot.id)
