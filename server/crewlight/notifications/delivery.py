"""Creation of notifications in the app and by mail, subject to each recipient's toggles."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from urllib.parse import urlencode
from uuid import UUID

from more_itertools import chunked
from sqlalchemy import ColumnElement, Select, Uuid, exists, false, func, insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.models import Account
from crewlight.core.clock import get_current_time
from crewlight.core.events import EventType, publish_user_event
from crewlight.core.i18n import Language, LocalizedText
from crewlight.core.links import build_public_url
from crewlight.core.outbox import Mail, MailButton, PushBatch, enqueue_message
from crewlight.notifications.models import Notification, NotificationPrefs, NotificationType
from crewlight.users.models import User

PUSH_BATCH_SIZE = 200
OPEN_APP_LABEL = LocalizedText(en="Open in Crewlight", fr="Ouvrir dans Crewlight")
MAIL_FOOTER = LocalizedText(
    en="To stop these emails, open Settings, then Notifications, in Crewlight.",
    fr="Pour ne plus recevoir ces e-mails, ouvrez Réglages, puis Notifications, dans Crewlight.",
)

Recipients = Sequence[UUID] | Select[UUID]


@dataclass(frozen=True)
class NotificationContent:
    type: NotificationType
    title: LocalizedText
    body: LocalizedText
    target_id: UUID
    # The screen that a tap opens; see core/links.py.
    target_path: str
    # The user whom the text names. Deleting that account deletes the notification.
    actor_id: UUID | None = None


def is_reachable_by_mail(notification_type: NotificationType) -> ColumnElement[bool]:
    """Build a predicate on Account: its address is verified and it accepts this type by mail."""
    return Account.is_email_verified & ~exists().where(
        NotificationPrefs.user_id == Account.id,
        ~NotificationPrefs.is_mail_enabled
        | NotificationPrefs.disabled_types.contains([notification_type.value]),
    )


async def notify_users(
    session: AsyncSession, recipients: Recipients, content: NotificationContent
) -> None:
    """Add `content` to each recipient's list and push it, with one INSERT for all of them."""
    is_disabled = exists().where(
        NotificationPrefs.user_id == User.id,
        NotificationPrefs.disabled_types.contains([content.type.value]),
    )
    rows = select(
        func.gen_random_uuid().label("id"),
        User.id.label("user_id"),
        literal(content.actor_id, Uuid).label("actor_id"),
        literal(content.type.value).label("type"),
        literal(content.target_id).label("target_id"),
        literal(content.target_path).label("target_path"),
        literal(asdict(content.title), JSONB).label("title"),
        literal(asdict(content.body), JSONB).label("body"),
        false().label("is_read"),
        literal(get_current_time()).label("created_at"),
    ).where(User.id.in_(recipients), ~is_disabled)
    result = await session.execute(
        insert(Notification)
        .from_select(rows.selected_columns.keys(), rows)
        .returning(Notification.user_id, Notification.id)
    )
    notification_ids = {row.user_id: row.id for row in result}
    await publish_user_event(session, EventType.NOTIFICATION_NEW, list(notification_ids))
    is_match = content.type is NotificationType.MATCH
    for ids in chunked(notification_ids.values(), PUSH_BATCH_SIZE):
        batch = PushBatch(kind="match_push" if is_match else "push", notification_ids=ids)
        enqueue_message(session, batch)


def build_app_button(app_path: str, language: Language) -> MailButton:
    url = build_public_url(f"/open?{urlencode({'path': app_path})}")
    return MailButton(label=OPEN_APP_LABEL.translate(language), url=url)


async def notify_and_mail_users(
    session: AsyncSession, recipients: Recipients, content: NotificationContent
) -> None:
    """Notify `recipients`, and mail those whom mail reaches a button that opens the target."""
    await notify_users(session, recipients, content)
    accounts = await session.scalars(
        select(Account).where(Account.id.in_(recipients), is_reachable_by_mail(content.type))
    )
    for account in accounts:
        mail = Mail(
            recipient=account.email,
            language=account.language,
            subject=content.title.translate(account.language),
            paragraphs=[content.body.translate(account.language)],
            button=build_app_button(content.target_path, account.language),
            footer=MAIL_FOOTER.translate(account.language),
        )
        enqueue_message(session, mail, account.id, content.actor_id)
