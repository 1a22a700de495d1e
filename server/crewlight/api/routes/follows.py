from uuid import UUID

from fastapi import APIRouter

from crewlight.api.dependencies import CurrentUserId, DatabaseSession
from crewlight.follows import service

router = APIRouter(tags=["follows"])


@router.put("/users/{user_id}/follow", status_code=204)
async def follow_user(user_id: UUID, session: DatabaseSession, follower_id: CurrentUserId) -> None:
    await service.follow_user(session, follower_id, user_id)


@router.delete("/users/{user_id}/follow", status_code=204)
async def unfollow_user(
    user_id: UUID, session: DatabaseSession, follower_id: CurrentUserId
) -> None:
    await service.unfollow_user(session, follower_id, user_id)
