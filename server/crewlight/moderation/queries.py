from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.queries import require_scalar
from crewlight.moderation.predicates import is_visible_to
from crewlight.users.errors import UserNotFoundError
from crewlight.users.models import User


async def require_visible_user(session: AsyncSession, user_id: UUID, viewer_id: UUID) -> User:
    statement = select(User).where(User.id == user_id, is_visible_to(viewer_id, User.id))
    return await require_scalar(session, statement, UserNotFoundError)
