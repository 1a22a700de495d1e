from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.idempotency import is_retried_create
from crewlight.shoots.errors import ShootEndedError
from crewlight.shoots.models import Shoot, ShootStatus
from crewlight.shoots.permissions import lock_active_shoot, require_owner
from crewlight.shoots.schemas import ShootCreate, ShootUpdate
from crewlight.shoots.service import create_shoot, set_shoot_status, update_shoot
from crewlight.workflows.listing_sync import sync_listings


async def create_draft(session: AsyncSession, user_id: UUID, values: ShootCreate) -> None:
    if await is_retried_create(session, Shoot.id, values.id, ownership=Shoot.owner_id == user_id):
        # The user can edit the form between a lost response and the retry.
        await edit_shoot(session, values.id, user_id, ShootUpdate.model_validate(values))
    else:
        await create_shoot(session, user_id, values)


async def edit_shoot(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, changes: ShootUpdate
) -> None:
    shoot = await require_owner(session, shoot_id, user_id, for_update=True)
    await update_shoot(session, shoot, user_id, changes)
    await sync_listings(session, shoot)


async def publish_shoot(session: AsyncSession, shoot_id: UUID, user_id: UUID) -> None:
    shoot = await lock_active_shoot(session, shoot_id, user_id)
    if shoot.has_ended:
        raise ShootEndedError
    await set_shoot_status(session, shoot, ShootStatus.PUBLISHED)
    await sync_listings(session, shoot)
