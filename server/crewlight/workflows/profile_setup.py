from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.matching.service import initialize_match_prefs
from crewlight.users.schemas import ProfileSetup
from crewlight.users.service import save_user


async def complete_profile_setup(
    session: AsyncSession, account_id: UUID, setup: ProfileSetup
) -> None:
    await initialize_match_prefs(session, await save_user(session, account_id, setup))
