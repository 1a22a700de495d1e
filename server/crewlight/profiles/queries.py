from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.models import Account
from crewlight.profiles.schemas import OwnProfile
from crewlight.users.models import User
from crewlight.users.schemas import build_user_summary


async def get_own_profile(session: AsyncSession, user_id: UUID) -> OwnProfile:
    result = await session.execute(select(User, Account).join(Account).where(User.id == user_id))
    user, account = result.one()
    return OwnProfile(
        **dict(build_user_summary(user)),
        bio=user.bio,
        email=account.email,
        is_email_verified=account.is_email_verified,
        phone=user.phone,
        language=account.language,
    )
