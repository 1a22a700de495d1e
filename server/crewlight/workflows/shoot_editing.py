from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.i18n import LocalizedText, localize_date_range
from crewlight.core.idempotency import is_retried_create
from crewlight.core.links import build_shoot_path
from crewlight.notifications.delivery import NotificationContent, notify_users
from crewlight.notifications.models import NotificationType
from crewlight.positions.service import move_default_availability
from crewlight.shoots.errors import ShootEndedError
from crewlight.shoots.memberships import select_member_ids
from crewlight.shoots.models import Membership, Shoot, ShootStatus
from crewlight.shoots.permissions import lock_active_shoot, require_owner
from crewlight.shoots.schemas import ShootCreate, ShootUpdate
from crewlight.shoots.service import create_shoot, set_shoot_status, update_shoot
from crewlight.workflows.listing_sync import sync_listings

DATES_CHANGED_TITLE = LocalizedText(en="New dates for {shoot}", fr="Nouvelles dates pour {shoot}")


async def create_draft(session: AsyncSession, user_id: UUID, values: ShootCreate) -> None:
    if await is_retried_create(session, Shoot.id, values.id, ownership=Shoot.owner_id == user_id):
        # The user can edit the form between a lost response and the retry.
        await edit_shoot(session, values.id, user_id, ShootUpdate.model_validate(values))
    else:
        await create_shoot(session, user_id, values)


async def _notify_date_change(session: AsyncSession, shoot: Shoot) -> None:
    content = NotificationContent(
        type=NotificationType.SHOOT,
        title=DATES_CHANGED_TITLE.format(shoot=shoot.title),
        body=localize_date_range(shoot.start_date, shoot.end_date),
        target_id=shoot.id,
        target_path=build_shoot_path(shoot.id, "overview"),
    )
    crew_ids = select_member_ids(shoot.id).where(Membership.user_id != shoot.owner_id)
    await notify_users(session, crew_ids, content)


async def edit_shoot(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, changes: ShootUpdate
) -> None:
    shoot = await require_owner(session, shoot_id, user_id, for_update=True)
    previous_start_date, previous_end_date = shoot.start_date, shoot.end_date
    await update_shoot(session, shoot, user_id, changes)
    if (shoot.start_date, shoot.end_date) != (previous_start_date, previous_end_date):
        await move_default_availability(session, shoot, previous_start_date)
        await _notify_date_change(session, shoot)
    await sync_listings(session, shoot)


async def publish_shoot(session: AsyncSession, shoot_id: UUID, user_id: UUID) -> None:
    shoot = await lock_active_shoot(session, shoot_id, user_id)
    if shoot.has_ended:
        raise ShootEndedError
    await set_shoot_status(session, shoot, ShootStatus.PUBLISHED)
    await sync_listings(session, shoot)
