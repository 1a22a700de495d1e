from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.i18n import LocalizedText
from crewlight.core.links import build_invite_path
from crewlight.invites.descriptions import describe_shoot
from crewlight.invites.models import Invite
from crewlight.notifications.delivery import NotificationContent, notify_and_mail_users
from crewlight.notifications.models import NotificationType
from crewlight.shoots.models import Shoot
from crewlight.users.models import User

INVITED_TITLE = LocalizedText(
    en="{name} invited you to {shoot}", fr="{name} vous invite sur {shoot}"
)


async def notify_invitee(
    session: AsyncSession, shoot: Shoot, invite: Invite, invitee_id: UUID
) -> None:
    owner = await session.get_one(User, invite.created_by)
    content = NotificationContent(
        type=NotificationType.INVITE,
        title=INVITED_TITLE.format(name=owner.display_name, shoot=shoot.title),
        body=describe_shoot(shoot),
        target_id=invite.id,
        target_path=build_invite_path(invite.token),
        actor_id=owner.id,
    )
    await notify_and_mail_users(session, [invitee_id], content)
