from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.catalog.roles import get_role_label
from crewlight.core.i18n import LocalizedText
from crewlight.core.links import build_shoot_path
from crewlight.notifications.delivery import NotificationContent, notify_users
from crewlight.notifications.models import NotificationType
from crewlight.shoots.memberships import list_owner_ids
from crewlight.shoots.models import Membership, Shoot
from crewlight.users.models import User

ROLE_CHANGED_TITLE = LocalizedText(en="Your role is now {role}", fr="Votre nouveau poste : {role}")
EDITING_GRANTED_TITLE = LocalizedText(
    en="You can now edit the schedule and documents",
    fr="Vous pouvez désormais modifier le planning et les documents",
)
EDITING_REVOKED_TITLE = LocalizedText(
    en="You can no longer edit the schedule and documents",
    fr="Vous ne pouvez plus modifier le planning et les documents",
)
REMOVED_TITLE = LocalizedText(
    en="You were removed from the crew", fr="Vous ne faites plus partie de l’équipe"
)
JOINED_TITLE = LocalizedText(en="{name} joined the crew", fr="{name} a rejoint l’équipe")
LEFT_TITLE = LocalizedText(en="{name} left the crew", fr="{name} a quitté l’équipe")
# It has no name, because the member's name must not outlive their account.
ACCOUNT_DELETED_TITLE = LocalizedText(
    en="A crew member deleted their account", fr="Un membre de l’équipe a supprimé son compte"
)
OWNER_BODY = LocalizedText(en="{role} · {shoot}", fr="{role} · {shoot}")


async def notify_member(
    session: AsyncSession,
    shoot: Shoot,
    membership: Membership,
    title: LocalizedText,
    target_path: str | None = None,
) -> None:
    """Notify a member of a change to `membership`. `target_path` defaults to the Crew tab."""
    content = NotificationContent(
        type=NotificationType.SHOOT,
        title=title.format(role=get_role_label(membership.role)),
        body=LocalizedText(en=shoot.title, fr=shoot.title),
        target_id=shoot.id,
        target_path=target_path or build_shoot_path(shoot.id, "crew"),
    )
    await notify_users(session, [membership.user_id], content)


async def notify_owner(
    session: AsyncSession, shoot: Shoot, role: str, title: LocalizedText, user: User | None = None
) -> None:
    """Notify the owner that a member joined or left. Pass `user` if `title` names them."""
    content = NotificationContent(
        type=NotificationType.SHOOT,
        title=title.format(name=user.display_name) if user else title,
        body=OWNER_BODY.format(role=get_role_label(role), shoot=shoot.title),
        target_id=shoot.id,
        target_path=build_shoot_path(shoot.id, "crew"),
        actor_id=user.id if user else None,
    )
    await notify_users(session, list_owner_ids(shoot), content)
