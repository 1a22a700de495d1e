"""Member writes. The caller holds the shoot's lock."""

from uuid import UUID

from pydantic import MISSING
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.catalog.roles import parse_role
from crewlight.core.clock import get_current_time
from crewlight.core.events import EventType, publish_shoot_event
from crewlight.crew.errors import MemberNotFoundError, OwnerMembershipError
from crewlight.crew.models import MemberRemoval
from crewlight.crew.notifications import (
    EDITING_GRANTED_TITLE,
    EDITING_REVOKED_TITLE,
    ROLE_CHANGED_TITLE,
    notify_member,
)
from crewlight.crew.schemas import MemberUpdate
from crewlight.shoots.memberships import find_membership
from crewlight.shoots.models import Membership, Shoot


async def require_membership(session: AsyncSession, shoot_id: UUID, member_id: UUID) -> Membership:
    membership = await find_membership(session, shoot_id, member_id)
    if membership is None:
        raise MemberNotFoundError
    return membership


async def _set_role(session: AsyncSession, shoot: Shoot, membership: Membership, role: str) -> None:
    if role == membership.role:
        return
    membership.role = role
    if membership.user_id != shoot.owner_id:
        await notify_member(session, shoot, membership, ROLE_CHANGED_TITLE)


async def _set_editor_permission(
    session: AsyncSession, shoot: Shoot, membership: Membership, is_editor: bool
) -> None:
    if is_editor == membership.is_editor:
        return
    if membership.user_id == shoot.owner_id:
        raise OwnerMembershipError
    membership.is_editor = is_editor
    title = EDITING_GRANTED_TITLE if is_editor else EDITING_REVOKED_TITLE
    await notify_member(session, shoot, membership, title)


async def update_member(
    session: AsyncSession, shoot: Shoot, membership: Membership, changes: MemberUpdate
) -> None:
    if changes.role_label is not MISSING:
        await _set_role(session, shoot, membership, parse_role(changes.role_label))
    if changes.is_editor is not MISSING:
        await _set_editor_permission(session, shoot, membership, changes.is_editor)
    await publish_shoot_event(session, EventType.CREW_CHANGED, shoot.id)


async def record_removal(session: AsyncSession, shoot_id: UUID, member_id: UUID) -> None:
    await session.merge(
        MemberRemoval(shoot_id=shoot_id, user_id=member_id, removed_at=get_current_time())
    )
