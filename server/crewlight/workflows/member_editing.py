from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.crew.schemas import MemberUpdate
from crewlight.crew.service import require_membership, update_member
from crewlight.cv.service import update_cv_entry_role
from crewlight.shoots.models import Shoot
from crewlight.shoots.permissions import require_owner


async def edit_member(
    session: AsyncSession, shoot_id: UUID, owner_id: UUID, member_id: UUID, changes: MemberUpdate
) -> Shoot:
    shoot = await require_owner(session, shoot_id, owner_id, for_update=True)
    membership = await require_membership(session, shoot_id, member_id)
    await update_member(session, shoot, membership, changes)
    await update_cv_entry_role(session, membership)
    return shoot
