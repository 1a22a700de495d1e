"""The owner's operations on a shoot's one shareable link."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.events import EventType, publish_user_event
from crewlight.core.queries import require_scalar
from crewlight.invites.errors import InvalidInviteError
from crewlight.invites.models import Invite
from crewlight.invites.predicates import is_active_invite
from crewlight.invites.schemas import InviteLink, build_invite_link
from crewlight.shoots.models import Shoot
from crewlight.shoots.permissions import lock_active_shoot, require_owner


async def replace_invite(
    session: AsyncSession, shoot: Shoot, owner_id: UUID, invitee_id: UUID | None = None
) -> Invite:
    """Create an invite on the locked `shoot`, revoking the previous one for `invitee_id`."""
    await session.execute(
        update(Invite)
        .where(Invite.shoot_id == shoot.id, Invite.invitee_id == invitee_id, ~Invite.is_revoked)
        .values(is_revoked=True)
    )
    invite = Invite(shoot_id=shoot.id, created_by=owner_id, invitee_id=invitee_id)
    session.add(invite)
    await session.flush()
    return invite


async def _find_active_link(session: AsyncSession, shoot_id: UUID) -> InviteLink | None:
    invite = await session.scalar(
        select(Invite)
        .join(Shoot)
        .where(Shoot.id == shoot_id, Invite.invitee_id.is_(None), is_active_invite())
    )
    return build_invite_link(invite) if invite else None


async def find_link(session: AsyncSession, shoot_id: UUID, owner_id: UUID) -> InviteLink | None:
    await require_owner(session, shoot_id, owner_id)
    return await _find_active_link(session, shoot_id)


async def get_or_create_link(session: AsyncSession, shoot_id: UUID, owner_id: UUID) -> InviteLink:
    shoot = await lock_active_shoot(session, shoot_id, owner_id)
    if active_link := await _find_active_link(session, shoot_id):
        return active_link
    invite = await replace_invite(session, shoot, owner_id)
    await publish_user_event(session, EventType.CREW_CHANGED, [owner_id], shoot_id)
    return build_invite_link(invite)


async def revoke_invite(session: AsyncSession, token: str, owner_id: UUID) -> None:
    invite = await require_scalar(
        session, select(Invite).filter_by(token=token), InvalidInviteError
    )
    await require_owner(session, invite.shoot_id, owner_id, for_update=True)
    invite.is_revoked = True
    await publish_user_event(session, EventType.CREW_CHANGED, [owner_id], invite.shoot_id)
