"""Invites that an owner sends to one user from that user's profile."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.errors import TooManyAttemptsError
from crewlight.auth.throttling import RateLimit, record_attempt
from crewlight.core.pagination import Page, PageParams, fetch_page
from crewlight.invites.errors import DirectInviteLimitError, InviteeIsMemberError
from crewlight.invites.links import replace_invite
from crewlight.invites.models import Invite
from crewlight.invites.notifications import notify_invitee
from crewlight.invites.predicates import is_pending_direct_invite
from crewlight.invites.schemas import InvitableShoot, InviteeStatus
from crewlight.moderation.queries import require_visible_user
from crewlight.shoots.memberships import find_membership
from crewlight.shoots.models import ACTIVE_STATUSES, Shoot
from crewlight.shoots.permissions import lock_active_shoot
from crewlight.shoots.predicates import has_member
from crewlight.shoots.schemas import build_shoot_summary

SENDER_RATE_LIMIT = RateLimit("direct_invite", max_attempts=100, window=timedelta(days=1))
INVITEE_RATE_LIMIT = RateLimit("direct_invite_to_user", max_attempts=3, window=timedelta(days=1))


async def list_invitable_shoots(
    session: AsyncSession, owner_id: UUID, invitee_id: UUID, params: PageParams
) -> Page[InvitableShoot]:
    """List the shoots of `owner_id` that still take members, soonest first."""
    await require_visible_user(session, invitee_id, owner_id)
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
    shoot = await lock_active_shoot(session, shoot_id, owner_id)
    invitee = await require_visible_user(session, invitee_id, owner_id)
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
    await notify_invitee(session, shoot, invite, invitee_id)


async def revoke_direct_invites(session: AsyncSession, owner_id: UUID, invitee_id: UUID) -> None:
    await session.execute(
        update(Invite).filter_by(created_by=owner_id, invitee_id=invitee_id).values(is_revoked=True)
    )
