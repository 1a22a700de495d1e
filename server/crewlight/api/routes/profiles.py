from uuid import UUID

from fastapi import APIRouter

from crewlight.api.dependencies import (
    CurrentAccountId,
    CurrentUserId,
    DatabaseSession,
    RequestLanguage,
)
from crewlight.profiles import queries
from crewlight.profiles.schemas import OwnProfile, Profile
from crewlight.users.schemas import ProfileSetup, ProfileUpdate
from crewlight.workflows.contact_changes import edit_profile
from crewlight.workflows.profile_setup import complete_profile_setup

router = APIRouter(tags=["profiles"])


@router.get("/users/me")
async def get_own_profile(
    session: DatabaseSession, user_id: CurrentUserId, language: RequestLanguage
) -> OwnProfile:
    return await queries.get_own_profile(session, user_id, language)


@router.put("/users/me")
async def set_up_profile(
    setup: ProfileSetup,
    session: DatabaseSession,
    account_id: CurrentAccountId,
    language: RequestLanguage,
) -> OwnProfile:
    await complete_profile_setup(session, account_id, setup)
    return await queries.get_own_profile(session, account_id, language)


@router.patch("/users/me")
async def update_profile(
    changes: ProfileUpdate,
    session: DatabaseSession,
    user_id: CurrentUserId,
    language: RequestLanguage,
) -> OwnProfile:
    await edit_profile(session, user_id, changes)
    return await queries.get_own_profile(session, user_id, language)


# Declared after /users/me, which this path would also match.
@router.get("/users/{user_id}")
async def get_profile(
    user_id: UUID, session: DatabaseSession, viewer_id: CurrentUserId, language: RequestLanguage
) -> Profile:
    return await queries.get_profile(session, user_id, viewer_id, language)
