from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.i18n import LocalizedText
from crewlight.core.links import OWN_PROFILE_PATH
from crewlight.cv.service import create_cv_entries
from crewlight.notifications.delivery import NotificationContent, notify_users
from crewlight.notifications.models import NotificationType
from crewlight.shoots.errors import ShootNotPublishedError
from crewlight.shoots.memberships import select_member_ids
from crewlight.shoots.models import Shoot, ShootStatus
from crewlight.shoots.permissions import lock_shoot, require_owner
from crewlight.shoots.service import set_shoot_status
from crewlight.workflows.hiring import end_hiring

WRAPPED_TITLE = LocalizedText(en="That's a wrap on {shoot}", fr="Clap de fin pour {shoot}")
WRAPPED_BODY = LocalizedText(en="A new credit is on your CV.", fr="Un crédit s’ajoute à votre CV.")


async def _wrap_shoot(session: AsyncSession, shoot: Shoot) -> None:
    shoot.is_wrapped_draft = shoot.status is ShootStatus.DRAFT
    await set_shoot_status(session, shoot, ShootStatus.WRAPPED)
    await end_hiring(session, shoot)
    await create_cv_entries(session, shoot.id)
    content = NotificationContent(
        type=NotificationType.SHOOT,
        title=WRAPPED_TITLE.format(shoot=shoot.title),
        body=WRAPPED_BODY,
        target_id=shoot.id,
        target_path=OWN_PROFILE_PATH,
    )
    await notify_users(session, select_member_ids(shoot.id), content)


async def wrap_shoot_as_owner(session: AsyncSession, shoot_id: UUID, user_id: UUID) -> None:
    shoot = await require_owner(session, shoot_id, user_id, for_update=True)
    if shoot.status is ShootStatus.DRAFT and not shoot.has_ended:
        raise ShootNotPublishedError
    if shoot.status is not ShootStatus.WRAPPED:
        await _wrap_shoot(session, shoot)


async def wrap_shoot_if_ended(session: AsyncSession, shoot_id: UUID) -> None:
    shoot = await lock_shoot(session, shoot_id)
    if shoot.status is ShootStatus.PUBLISHED and shoot.has_ended:
        await _wrap_shoot(session, shoot)
