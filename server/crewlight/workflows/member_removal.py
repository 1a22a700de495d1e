from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.applications.models import ApplicationStatus
from crewlight.applications.service import release_positions
from crewlight.core.links import MY_SHOOTS_PATH
from crewlight.crew.errors import OwnerMembershipError
from crewlight.crew.notifications import LEFT_TITLE, REMOVED_TITLE, notify_member, notify_owner
from crewlight.crew.service import record_removal, require_membership
from crewlight.shoots.memberships import delete_membership
from crewlight.shoots.models import Shoot
from crewlight.shoots.permissions import require_member, require_owner
from crewlight.users.models import User
from crewlight.workflows.listing_sync import sync_listings


async def end_membership(
    session: AsyncSession, shoot: Shoot, user_id: UUID, application_status: ApplicationStatus
) -> None:
    """End a membership of the locked `shoot`. Accepted applications get `application_status`."""
    await release_positions(session, shoot, user_id, application_status)
    await sync_listings(session, shoot)
    # Last, so that membership.ended is the final event that the user receives from this shoot.
    await delete_membership(session, shoot.id, user_id)


async def leave_shoot(session: AsyncSession, shoot_id: UUID, user_id: UUID) -> None:
    shoot = await require_member(session, shoot_id, user_id, for_update=True)
    if user_id == shoot.owner_id:
        raise OwnerMembershipError
    membership = await require_membership(session, shoot_id, user_id)
    user = await session.get_one(User, user_id)
    await notify_owner(session, shoot, membership.role, LEFT_TITLE, user)
    await end_membership(session, shoot, user_id, ApplicationStatus.WITHDRAWN)


async def remove_member(
    session: AsyncSession, shoot_id: UUID, owner_id: UUID, member_id: UUID
) -> None:
    """Remove `member_id`, who is not `owner_id`, and bar them from the existing invites."""
    shoot = await require_owner(session, shoot_id, owner_id, for_update=True)
    membership = await require_membership(session, shoot_id, member_id)
    await notify_member(session, shoot, membership, REMOVED_TITLE, MY_SHOOTS_PATH)
    await record_removal(session, shoot_id, member_id)
    await end_membership(session, shoot, member_id, ApplicationStatus.REJECTED)
