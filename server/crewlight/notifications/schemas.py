from datetime import datetime
from uuid import UUID

from pydantic import Field

from crewlight.core.schemas import Schema
from crewlight.notifications.models import NotificationType


class NotificationItem(Schema):
    id: UUID
    type: NotificationType
    title: str
    body: str
    target_id: UUID
    target_path: str
    is_read: bool
    created_at: datetime


class UnreadCount(Schema):
    unread_count: int


class NotificationPreferences(Schema):
    disabled_types: list[NotificationType] = Field(max_length=len(NotificationType))
    is_mail_enabled: bool
