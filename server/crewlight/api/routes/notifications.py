from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlight.api.dependencies import CurrentUserId, DatabaseSession, RequestLanguage
from crewlight.core.pagination import Page, PageParams
from crewlight.notifications import service
from crewlight.notifications.schemas import NotificationItem, NotificationPreferences, UnreadCount

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    params: Annotated[PageParams, Query()],
    session: DatabaseSession,
    user_id: CurrentUserId,
    language: RequestLanguage,
) -> Page[NotificationItem]:
    return await service.list_notifications(session, user_id, params, language)


@router.get("/users/me/unread-count")
async def count_unread_notifications(
    session: DatabaseSession, user_id: CurrentUserId
) -> UnreadCount:
    return await service.count_unread_notifications(session, user_id)


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(session: DatabaseSession, user_id: CurrentUserId) -> None:
    await service.mark_notifications_read(session, user_id)


@router.get("/notifications/{notification_id}")
async def get_notification(
    notification_id: UUID,
    session: DatabaseSession,
    user_id: CurrentUserId,
    language: RequestLanguage,
) -> NotificationItem:
    return await service.get_notification(session, notification_id, user_id, language)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(
    notification_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> None:
    await service.mark_notifications_read(session, user_id, notification_id)


@router.get("/users/me/notification-prefs")
async def get_notification_prefs(
    session: DatabaseSession, user_id: CurrentUserId
) -> NotificationPreferences:
    return await service.get_notification_prefs(session, user_id)


@router.put("/users/me/notification-prefs")
async def save_notification_prefs(
    prefs: NotificationPreferences, session: DatabaseSession, user_id: CurrentUserId
) -> NotificationPreferences:
    return await service.save_notification_prefs(session, user_id, prefs)
