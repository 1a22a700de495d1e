from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.follows.errors import SelfFollowError
from crewlight.follows.models import Follow
from crewlight.moderation.queries import require_visible_user


async def follow_user(session: AsyncSession, follower_id: UUID, followee_id: UUID) -> None:
    if follower_id == followee_id:
        raise SelfFollowError
    await require_visible_user(session, followee_id, follower_id)
    await session.execute(
        insert(Follow)
        .values(follower_id=follower_id, followee_id=followee_id)
        .on_conflict_do_nothing()
    )


async def unfollow_user(session: AsyncSession, follower_id: UUID, followee_id: UUID) -> None:
    await session.execute(
        delete(Follow).filter_by(follower_id=follower_id, followee_id=followee_id)
    )
