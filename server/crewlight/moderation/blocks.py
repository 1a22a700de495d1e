from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.pagination import Page, PageParams, fetch_page
from crewlight.moderation.errors import SelfBlockError
from crewlight.moderation.models import Block
from crewlight.users.errors import UserNotFoundError
from crewlight.users.models import User
from crewlight.users.schemas import UserSummary, build_user_summary


async def create_block(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocker_id == blocked_id:
        raise SelfBlockError
    if await session.get(User, blocked_id) is None:
        raise UserNotFoundError
    await session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )


async def delete_block(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


async def list_blocked_users(
    session: AsyncSession, blocker_id: UUID, params: PageParams
) -> Page[UserSummary]:
    return await fetch_page(
        session,
        select(User).join(Block, Block.blocked_id == User.id).where(Block.blocker_id == blocker_id),
        params,
        sort_columns=[Block.created_at, Block.blocked_id],
        build_item=build_user_summary,
        is_descending=True,
    )
