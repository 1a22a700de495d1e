"""Invites that an owner sends to one user from that user's profile."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.errors import TooManyAttemptsError
from crewlight.auth.throttling import RateLimit, record_attempt
from crewlight.core.i18n import LocalizedText
from crewlight.core.links import build_invite_path
from crewlight.core.pagination import Page, PageParams, fetch_page
from crewlight.invites.descriptions import describe_shoot
from crewlight.invites.errors import DirectInviteLimitError, InviteeIsMemberError
from crewlight.invites.links import replace_invite
from crewlight.invites.models import Invite
from crewlight.invites.predicates import has_member, is_pending_direct_invite
from crewlight.invites.schemas import InvitableShoot, InviteeStatus
from crewlight.moderation.predicates import has_no_block
from crewlight.notifications.delivery import NotificationContent, mail_users, notify_users
from crewlight.notifications.models import NotificationType
from crewlight.shoots.memberships import find_membership
from crewlight.shoots.models import ACTIVE_STATUSES, Shoot
from crewlight.shoots.permissions import require_owner
from crewlight.shoots.schemas import build_shoot_summary
from crewlight.users.errors import UserNotFoundError
from crewlight.users.models import User

SENDER_RATE_LIMIT = RateLimit("direct_invite", max_attempts=100, window=timedelta(days=1))
INVITEE_RATE_LIMIT = RateLimit("direct_invite_to_user", max_attempts=3, window=timedelta(days=1))

INVITED_TITLE = LocalizedText(
    en="{name} invited you to {shoot}", fr="{name} vous invite sur {shoot}"
)


async def _get_invitee(session: AsyncSession, owner_id: UUID, invitee_id: UUID) -> User:
    invitee = await session.scalar(
        select(User).where(User.id == invitee_id, has_no_block(owner_id, invitee_id))
    )
    if invitee is None:
        raise UserNotFoundError
    return invitee


async def list_invitable_shoots(
    session: AsyncSession, owner_id: UUID, invitee_id: UUID, params: PageParams
) -> Page[InvitableShoot]:
    """List the shoots of `owner_id` that still take members, soonest first."""
    await _get_invitee(session, owner_id, invitee_id)
    is_invited = exists().where(Invite.shoot_id == Shoot.id, is_pending_direct_invite(invitee_id))
    invitee_status = case(
        (has_member(invitee_id), InviteeStatus.MEMBER.value),
        (is_invited, InviteeStatus.INVITED.value),
        else_=InviteeStatus.NOT_INVITED.value,
    )

    def build_item(shoot: Shoot, status: str) -> InvitableShoot:
        return InvitableShoot(**dict(build_shoot_summary(shoot)), invitee_status=status)

    return await fetch_page(
        session,
        select(Shoot, invitee_status).where(
            Shoot.owner_id == owner_id, Shoot.status.in_(ACTIVE_STATUSES)
        ),
        params,
        sort_columns=[Shoot.start_date, Shoot.id],
        build_item=build_item,
    )


async def _enforce_rate_limits(session: AsyncSession, owner_id: UUID, invitee_id: UUID) -> None:
    try:
        await record_attempt(session, SENDER_RATE_LIMIT, str(owner_id))
        await record_attempt(session, INVITEE_RATE_LIMIT, f"{owner_id}:{invitee_id}")
    except TooManyAttemptsError as error:
        raise DirectInviteLimitError(
            max_count=SENDER_RATE_LIMIT.max_attempts,
            max_count_per_invitee=INVITEE_RATE_LIMIT.max_attempts,
        ) from error


async def send_direct_invite(
    session: AsyncSession, shoot_id: UUID, owner_id: UUID, invitee_id: UUID
) -> None:
    """Notify and mail `invitee_id`, unless an invite to this shoot is still pending."""
    shoot = await require_owner(session, shoot_id, owner_id, for_update=True)
    invitee = await _get_invitee(session, owner_id, invitee_id)
    if await find_membership(session, shoot_id, invitee_id):
        raise InviteeIsMemberError(name=invitee.display_name)
    pending_invite_id = await session.scalar(
        select(Invite.id)
        .join(Shoot)
        .where(Shoot.id == shoot_id, is_pending_direct_invite(invitee_id))
    )
    if pending_invite_id:
        return
    await _enforce_rate_limits(session, owner_id, invitee_id)
    invite = await replace_invite(session, shoot, owner_id, invitee_id)
    owner = await session.get_one(User, owner_id)
    content = NotificationContent(
        type=NotificationType.INVITE,
        title=INVITED_TITLE.format(name=owner.display_name, shoot=shoot.title),
        body=describe_shoot(shoot),
        target_id=invite.id,
        target_path=build_invite_path(invite.token),
        actor_id=owner_id,
    )
    await notify_users(session, [invitee_id], content)
    await mail_users(session, [invitee_id], content)
