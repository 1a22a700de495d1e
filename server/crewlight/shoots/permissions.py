"""Access checks for every shoot route, download and socket room.

Every write passes `for_update=True`. That locks the shoot row until commit, which serializes the
writes of one shoot, and refuses an archived shoot.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.errors import ApiError
from crewlight.core.queries import require_scalar
from crewlight.moderation.predicates import has_no_block
from crewlight.shoots.errors import (
    EditorRequiredError,
    MemberRequiredError,
    OwnerRequiredError,
    ShootArchivedError,
    ShootNotFoundError,
    ShootWrappedError,
)
from crewlight.shoots.models import Membership, Shoot, ShootStatus
from crewlight.shoots.predicates import has_public_page
from crewlight.shoots.schemas import ViewerRole

EDITOR_ROLES = {ViewerRole.OWNER, ViewerRole.EDITOR}
MEMBER_ROLES = {*EDITOR_ROLES, ViewerRole.MEMBER}


@dataclass(frozen=True)
class ShootAccess:
    shoot: Shoot
    viewer_role: ViewerRole


def get_viewer_role(shoot: Shoot, membership: Membership | None) -> ViewerRole:
    if membership is None:
        return ViewerRole.VISITOR
    if membership.user_id == shoot.owner_id:
        return ViewerRole.OWNER
    return ViewerRole.EDITOR if membership.is_editor else ViewerRole.MEMBER


async def lock_shoot(session: AsyncSession, shoot_id: UUID) -> Shoot:
    """Lock a shoot without an access check. Lock order: shoot, position, application."""
    statement = (
        select(Shoot)
        .where(Shoot.id == shoot_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return await require_scalar(session, statement, ShootNotFoundError)


async def require_viewer(session: AsyncSession, shoot_id: UUID, user_id: UUID) -> ShootAccess:
    """Admit members, and visitors of a public page. Any other caller gets a 404."""
    result = await session.execute(
        select(Shoot, Membership)
        .outerjoin(Membership, (Membership.shoot_id == Shoot.id) & (Membership.user_id == user_id))
        .where(
            Shoot.id == shoot_id,
            Membership.id.is_not(None)
            | (has_public_page() & has_no_block(user_id, Shoot.owner_id)),
        )
    )
    row = result.one_or_none()
    if row is None:
        raise ShootNotFoundError
    shoot, membership = row
    return ShootAccess(shoot, get_viewer_role(shoot, membership))


async def _require_role(
    session: AsyncSession,
    shoot_id: UUID,
    user_id: UUID,
    allowed_roles: set[ViewerRole],
    error_class: type[ApiError],
    for_update: bool,
) -> Shoot:
    if for_update:
        # Locking first makes the role check see a removal that committed during the wait.
        await lock_shoot(session, shoot_id)
    access = await require_viewer(session, shoot_id, user_id)
    if access.viewer_role not in allowed_roles:
        raise error_class
    if for_update and access.shoot.status is ShootStatus.ARCHIVED:
        raise ShootArchivedError
    return access.shoot


async def require_member(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, *, for_update: bool = False
) -> Shoot:
    return await _require_role(
        session, shoot_id, user_id, MEMBER_ROLES, MemberRequiredError, for_update
    )


async def require_editor(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, *, for_update: bool = False
) -> Shoot:
    return await _require_role(
        session, shoot_id, user_id, EDITOR_ROLES, EditorRequiredError, for_update
    )


async def require_owner(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, *, for_update: bool = False
) -> Shoot:
    return await _require_role(
        session, shoot_id, user_id, {ViewerRole.OWNER}, OwnerRequiredError, for_update
    )


async def lock_active_shoot(session: AsyncSession, shoot_id: UUID, owner_id: UUID) -> Shoot:
    """Lock a draft or published shoot of `owner_id`, and refuse any other."""
    shoot = await require_owner(session, shoot_id, owner_id, for_update=True)
    if shoot.status is ShootStatus.WRAPPED:
        raise ShootWrappedError
    return shoot
