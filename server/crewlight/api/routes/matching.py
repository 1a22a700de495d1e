from fastapi import APIRouter

from crewlight.api.dependencies import CurrentUserId, DatabaseSession
from crewlight.matching import service
from crewlight.matching.schemas import MatchPreferences, MatchPreferencesUpdate

router = APIRouter(tags=["matching"])


@router.get("/users/me/match-prefs")
async def get_match_prefs(session: DatabaseSession, user_id: CurrentUserId) -> MatchPreferences:
    return await service.get_match_prefs(session, user_id)


@router.put("/users/me/match-prefs")
async def save_match_prefs(
    prefs: MatchPreferencesUpdate, session: DatabaseSession, user_id: CurrentUserId
) -> MatchPreferences:
    return await service.save_match_prefs(session, user_id, prefs)
