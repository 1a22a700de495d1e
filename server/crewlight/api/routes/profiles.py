from fastapi import APIRouter

from crewlight.api.dependencies import CurrentAccountId, CurrentUserId, DatabaseSession
from crewlight.profiles import queries
from crewlight.profiles.schemas import OwnProfile
from crewlight.users.schemas import ProfileSetup, ProfileUpdate
from crewlight.users.service import update_user
from crewlight.workflows.profile_setup import complete_profile_setup

router = APIRouter(tags=["profiles"])


@router.get("/users/me")
async def get_own_profile(session: DatabaseSession, user_id: CurrentUserId) -> OwnProfile:
    return await queries.get_own_profile(session, user_id)


@router.put("/users/me")
async def set_up_profile(
    setup: ProfileSetup, session: DatabaseSession, account_id: CurrentAccountId
) -> OwnProfile:
    await complete_profile_setup(session, account_id, setup)
    return await queries.get_own_profile(session, account_id)


@router.patch("/users/me")
async def update_profile(
    changes: ProfileUpdate, session: DatabaseSession, user_id: CurrentUserId
) -> OwnProfile:
    await update_user(session, user_id, changes)
    return await queries.get_own_profile(session, user_id)
