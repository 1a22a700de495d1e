"""What the holder of a token can do."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.catalog.roles import parse_role
from crewlight.core.queries import require_scalar
from crewlight.crew.notifications import JOINED_TITLE, notify_owner
from crewlight.invites.errors import AlreadyMemberError, InvalidInviteError
from crewlight.invites.models import Invite
from crewlight.invites.predicates import admits_user, is_active_invite
from crewlight.invites.schemas import InviteAcceptance, InvitePreview
from crewlight.shoots.memberships import add_membership, count_members, find_membership
from crewlight.shoots.models import Shoot
from crewlight.shoots.permissions import lock_shoot
from crewlight.shoots.predicates import has_member
from crewlight.shoots.schemas import build_shoot_summary
from crewlight.users.models import User
from crewlight.users.schemas import ProfileUpdate, build_user_summary
from crewlight.users.service import update_user


async def find_inviting_shoot(session: AsyncSession, token: str) -> tuple[Shoot, str] | None:
    """Return the shoot of an active invite and its owner's name, for a signed-out visitor."""
    result = await session.execute(
        select(Shoot, User.display_name)
        .join_from(Invite, Shoot)
        .join(User, User.id == Invite.created_by)
        .where(Invite.token == token, is_active_invite())
    )
    return result.one_or_none()


async def _require_valid_invite(session: AsyncSession, token: str, user_id: UUID) -> Invite:
    """Return the active invite if it admits `user_id`, or if that user is already a member."""
    statement = (
        select(Invite)
        .join(Shoot)
        .where(Invite.token == token, is_active_invite())
        .where(admits_user(user_id) | has_member(user_id))
        .execution_options(populate_existing=True)
    )
    return await require_scalar(session, statement, InvalidInviteError)


async def get_invite_preview(session: AsyncSession, token: str, user_id: UUID) -> InvitePreview:
    invite = await _require_valid_invite(session, token, user_id)
    return InvitePreview(
        shoot=build_shoot_summary(await session.get_one(Shoot, invite.shoot_id)),
        owner=build_user_summary(await session.get_one(User, invite.created_by)),
        member_count=await count_members(session, invite.shoot_id),
        is_member=await find_membership(session, invite.shoot_id, user_id) is not None,
    )


async def join_shoot(
    session: AsyncSession, token: str, user_id: UUID, acceptance: InviteAcceptance
) -> Shoot:
    invite = await _require_valid_invite(session, token, user_id)
    shoot = await lock_shoot(session, invite.shoot_id)
    # A revocation, removal, wrap or other join can commit while this request waits for the lock.
    invite = await _require_valid_invite(session, token, user_id)
    if await find_membership(session, shoot.id, user_id):
        raise AlreadyMemberError
    if acceptance.phone:
        await update_user(session, user_id, ProfileUpdate(phone=acceptance.phone))
    user = await session.get_one(User, user_id)
    role = parse_role(acceptance.role_label or user.trades[0])
    await add_membership(session, shoot.id, user_id, role)
    invite.use_count += 1
    await notify_owner(session, shoot, role, JOINED_TITLE, user)
    return shoot
