"""Delivers a call in the app and by mail. Each mail carries its recipient's own link."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.models import Account
from crewlight.calls.messages import CallMessage, build_detail_lines, build_title, format_slot_time
from crewlight.calls.models import CallRecord
from crewlight.calls.records import is_record_of
from crewlight.calls.schemas import CallDelivery
from crewlight.calls.slots import compute_slot_digest
from crewlight.calls.state import DayState, MemberCall
from crewlight.core.events import EventType, publish_shoot_event
from crewlight.core.i18n import LocalizedText, build_localized_text
from crewlight.core.links import build_public_url, build_shoot_path
from crewlight.core.outbox import Mail, MailButton, enqueue_message
from crewlight.notifications.delivery import (
    MAIL_FOOTER,
    NotificationContent,
    build_app_button,
    is_reachable_by_mail,
    notify_users,
)
from crewlight.notifications.models import NotificationType

CONFIRM_LABEL = LocalizedText(en="Confirm call", fr="Confirmer ma convocation")
CALL_PAGE_PATH = "/call/{token}/{slot_digest}"


async def fetch_reachable_accounts(
    session: AsyncSession, calls: Sequence[MemberCall]
) -> dict[UUID, Account]:
    accounts = await session.scalars(
        select(Account).where(
            Account.id.in_([call.membership.user_id for call in calls]),
            is_reachable_by_mail(NotificationType.CALL),
        )
    )
    return {account.id: account for account in accounts}


async def _fetch_tokens(
    session: AsyncSession, day: DayState, calls: Sequence[MemberCall]
) -> dict[UUID, str]:
    rows = await session.execute(
        select(CallRecord.membership_id, CallRecord.token).where(is_record_of(day.date, calls))
    )
    return {row.membership_id: row.token for row in rows}


def _build_day_path(day: DayState) -> str:
    return build_shoot_path(day.shoot.id, "schedule", day.date)


def _build_notification(day: DayState, message: CallMessage) -> NotificationContent:
    return NotificationContent(
        type=NotificationType.CALL,
        title=build_title(day, message),
        body=build_localized_text(
            lambda language: " · ".join(build_detail_lines(day, message, language))
        ),
        target_id=day.shoot.id,
        target_path=_build_day_path(day),
    )


def _build_mail(day: DayState, message: CallMessage, account: Account, token: str) -> Mail:
    mail = Mail(
        recipient=account.email,
        language=account.language,
        subject=build_title(day, message).translate(account.language),
        paragraphs=build_detail_lines(day, message, account.language),
        footer=MAIL_FOOTER.translate(account.language),
        collapse_key=f"call:{day.shoot.id}:{day.date}",
    )
    if message.slot:
        path = CALL_PAGE_PATH.format(token=token, slot_digest=compute_slot_digest(message.slot))
        mail.highlight = format_slot_time(message.slot)
        mail.button = MailButton(
            label=CONFIRM_LABEL.translate(account.language), url=build_public_url(path)
        )
    else:
        mail.button = build_app_button(_build_day_path(day), account.language)
    return mail


async def deliver_messages(
    session: AsyncSession, day: DayState, calls_by_message: Mapping[CallMessage, list[MemberCall]]
) -> CallDelivery:
    """Deliver each message to the members of its calls, which must have a stored record."""
    all_calls = [call for calls in calls_by_message.values() for call in calls]
    accounts = await fetch_reachable_accounts(session, all_calls)
    tokens = await _fetch_tokens(session, day, all_calls)
    for message, calls in calls_by_message.items():
        user_ids = [call.membership.user_id for call in calls]
        await notify_users(session, user_ids, _build_notification(day, message))
        for call in calls:
            if account := accounts.get(call.membership.user_id):
                mail = _build_mail(day, message, account, tokens[call.membership.id])
                enqueue_message(session, mail, account.id)
    await publish_shoot_event(session, EventType.CALLS_CHANGED, day.shoot.id)
    return CallDelivery(
        recipient_count=len(all_calls), unreachable_count=len(all_calls) - len(accounts)
    )
