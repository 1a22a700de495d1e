from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.errors import NotFoundError
from crewlight.core.i18n import Language
from crewlight.core.pagination import Page, PageParams, fetch_page
from crewlight.core.queries import count_rows, require_scalar
from crewlight.notifications.models import Notification, NotificationPrefs
from crewlight.notifications.schemas import NotificationItem, NotificationPreferences, UnreadCount


def _is_unread_by(user_id: UUID) -> ColumnElement[bool]:
    return (Notification.user_id == user_id) & ~Notification.is_read


def _build_item(notification: Notification, language: Language) -> NotificationItem:
    return NotificationItem(
        id=notification.id,
        type=notification.type,
        title=notification.title[language],
        body=notification.body[language],
        target_id=notification.target_id,
        target_path=notification.target_path,
        is_read=notification.is_read,
        created_at=notification.created_at,
    )


async def list_notifications(
    session: AsyncSession, user_id: UUID, params: PageParams, language: Language
) -> Page[NotificationItem]:
    return await fetch_page(
        session,
        select(Notification).filter_by(user_id=user_id),
        params,
        sort_columns=[Notification.created_at, Notification.id],
        is_descending=True,
        build_item=lambda notification: _build_item(notification, language),
    )


async def get_notification(
    session: AsyncSession, notification_id: UUID, user_id: UUID, language: Language
) -> NotificationItem:
    statement = select(Notification).filter_by(id=notification_id, user_id=user_id)
    return _build_item(await require_scalar(session, statement, NotFoundError), language)


async def count_unread_notifications(session: AsyncSession, user_id: UUID) -> UnreadCount:
    return UnreadCount(unread_count=await count_rows(session, _is_unread_by(user_id)))


async def mark_notifications_read(
    session: AsyncSession, user_id: UUID, notification_id: UUID | None = None
) -> None:
    """Mark one notification of `user_id` as read, or all of them if `notification_id` is None."""
    statement = update(Notification).where(_is_unread_by(user_id))
    if notification_id:
        statement = statement.where(Notification.id == notification_id)
    await session.execute(statement.values(is_read=True))


async def get_notification_prefs(session: AsyncSession, user_id: UUID) -> NotificationPreferences:
    prefs = await session.get(NotificationPrefs, user_id)
    if prefs is None:
        return NotificationPreferences(disabled_types=[], is_mail_enabled=True)
    return NotificationPreferences.model_validate(prefs)


async def save_notification_prefs(
    session: AsyncSession, user_id: UUID, prefs: NotificationPreferences
) -> NotificationPreferences:
    values = prefs.model_dump(mode="json")
    await session.execute(
        insert(NotificationPrefs)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[NotificationPrefs.user_id], set_=values)
    )
    return prefs
