"""Delivery of outbox messages, at least once each."""

import logging
from datetime import timedelta

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.models import Account
from crewlight.core.clock import get_current_time
from crewlight.core.gateways import PushPayload
from crewlight.core.outbox import FileDeletion, Mail, OutboxMessage, OutboxPayload, PushBatch
from crewlight.notifications.models import Notification
from crewlight.tasks.context import JobContext

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_BACKOFF_EXPONENT = 8

_PAYLOAD: TypeAdapter[OutboxPayload] = TypeAdapter(OutboxPayload)


async def _send_push_batch(context: JobContext, session: AsyncSession, batch: PushBatch) -> None:
    rows = await session.execute(
        select(Notification, Account.language)
        .join(Account, Account.id == Notification.user_id)
        .where(Notification.id.in_(batch.notification_ids))
    )
    for notification, language in rows:
        payload = PushPayload(
            notification.id, notification.title[language], notification.body[language]
        )
        await context.gateways.push_gateway.send(notification.user_id, payload)


async def _deliver_payload(context: JobContext, session: AsyncSession, payload: object) -> None:
    match _PAYLOAD.validate_python(payload):
        case Mail() as mail:
            await context.gateways.mailer.send_mail(mail)
        case PushBatch() as batch:
            await _send_push_batch(context, session, batch)
        case FileDeletion(file_id=file_id):
            await context.file_store.delete_variants(file_id)


async def drain_outbox(context: JobContext) -> None:
    """Deliver every due message. A crash releases the row lock, so the message is retried."""
    while True:
        async with context.session_factory.begin() as session:
            message = await session.scalar(
                select(OutboxMessage)
                .where(OutboxMessage.next_attempt_at <= get_current_time())
                .order_by(OutboxMessage.next_attempt_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if message is None:
                return
            try:
                await _deliver_payload(context, session, message.payload)
            except Exception as error:
                # The exception's text can quote the mail, which can hold a code.
                logger.warning("Outbox message %s failed with %s", message.id, type(error).__name__)
                delay = FIRST_RETRY_DELAY * 2 ** min(message.attempt_count, MAX_BACKOFF_EXPONENT)
                message.attempt_count += 1
                message.next_attempt_at = get_current_time() + delay
            else:
                await session.delete(message)
