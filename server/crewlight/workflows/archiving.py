from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.i18n import LocalizedText
from crewlight.core.links import build_shoot_path
from crewlight.notifications.delivery import NotificationContent, notify_users
from crewlight.notifications.models import NotificationType
from crewlight.shoots.memberships import select_member_ids
from crewlight.shoots.models import ShootStatus
from crewlight.shoots.permissions import require_owner
from crewlight.shoots.service import set_shoot_status
from crewlight.workflows.hiring import end_hiring

ARCHIVED_TITLE = LocalizedText(en="{shoot} was archived", fr="{shoot} a été archivé")
ARCHIVED_BODY = LocalizedText(
    en="Its schedule and documents stay readable.",
    fr="Son planning et ses documents restent consultables.",
)


async def archive_shoot(session: AsyncSession, shoot_id: UUID, user_id: UUID) -> None:
    shoot = await require_owner(session, shoot_id, user_id, for_update=True)
    await set_shoot_status(session, shoot, ShootStatus.ARCHIVED)
    await end_hiring(session, shoot)
    content = NotificationContent(
        type=NotificationType.SHOOT,
        title=ARCHIVED_TITLE.format(shoot=shoot.title),
        body=ARCHIVED_BODY,
        target_id=shoot.id,
        target_path=build_shoot_path(shoot.id),
    )
    await notify_users(session, select_member_ids(shoot.id, excluded_user_id=user_id), content)
