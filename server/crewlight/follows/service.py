from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.queries import require_scalar
from crewlight.follows.errors import SelfFollowError
from crewlight.follows.models import Follow
from crewlight.follows.predicates import is_visible_to
from crewlight.users.errors import UserNotFoundError
from crewlight.users.models import User


async def require_visible_user(session: AsyncSession, user_id: UUID, viewer_id: UUID) -> User:
    statement = select(User).where(User.id == user_id, is_visible_to(viewer_id, User.id))
    return await require_scalar(session, statement, UserNotFoundError)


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
