from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.errors import NotFoundError
from crewlight.cv.models import CvEntry
from crewlight.shoots.models import Membership


async def create_cv_entries(session: AsyncSession, shoot_id: UUID) -> None:
    rows = select(
        func.gen_random_uuid(), Membership.user_id, Membership.shoot_id, Membership.role
    ).where(Membership.shoot_id == shoot_id)
    await session.execute(
        insert(CvEntry)
        .from_select(["id", "user_id", "shoot_id", "role"], rows)
        .on_conflict_do_nothing()
    )


async def update_cv_entry_role(session: AsyncSession, membership: Membership) -> None:
    """Copy the role of `membership` to its entry, which exists once the shoot has wrapped."""
    await session.execute(
        update(CvEntry)
        .filter_by(user_id=membership.user_id, shoot_id=membership.shoot_id)
        .values(role=membership.role)
    )


async def set_cv_entry_visibility(
    session: AsyncSession, entry_id: UUID, user_id: UUID, *, is_hidden: bool
) -> None:
    updated_id = await session.scalar(
        update(CvEntry)
        .filter_by(id=entry_id, user_id=user_id)
        .values(is_hidden=is_hidden)
        .returning(CvEntry.id)
    )
    if updated_id is None:
        raise NotFoundError
