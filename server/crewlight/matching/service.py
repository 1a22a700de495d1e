from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.matching.models import MatchPrefs
from crewlight.matching.schemas import MatchPreferences
from crewlight.users.models import User


async def initialize_match_prefs(session: AsyncSession, user: User) -> None:
    regions = [user.region] if user.region else []
    await session.execute(
        insert(MatchPrefs)
        .values(user_id=user.id, trades=user.trades, regions=regions, genres=[])
        .on_conflict_do_nothing()
    )


async def get_match_prefs(session: AsyncSession, user_id: UUID) -> MatchPreferences:
    return MatchPreferences.model_validate(await session.get_one(MatchPrefs, user_id))


async def save_match_prefs(
    session: AsyncSession, user_id: UUID, prefs: MatchPreferences
) -> MatchPreferences:
    await session.merge(MatchPrefs(user_id=user_id, **prefs.model_dump(mode="json")))
    return prefs
