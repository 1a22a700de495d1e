"""Delivery of outbox messages, at least once each."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta

from pydantic import TypeAdapter
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.models import Account
from crewlight.core.clock import get_current_time
from crewlight.core.gateways import PushPayload
from crewlight.core.outbox import (
    PAYLOAD_KINDS,
    FileDeletion,
    Mail,
    OutboxMessage,
    OutboxPayload,
    PushBatch,
    RecipientRefusedError,
)
from crewlight.notifications.models import Notification
from crewlight.tasks.context import JobContext

logger = logging.getLogger(__name__)

# Messages of one kind that are delivered concurrently, and so the number of SMTP connections.
BATCH_SIZE = 4
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_BACKOFF_EXPONENT = 6
MAX_RETRY_DURATION = timedelta(days=5)

_PAYLOAD: TypeAdapter[OutboxPayload] = TypeAdapter(OutboxPayload)


async def _send_push_batch(context: JobContext, batch: PushBatch) -> None:
    async with context.session_factory() as session:
        result = await session.execute(
            select(Notification, Account.language)
            .join(Account, Account.id == Notification.user_id)
            .where(Notification.id.in_(batch.notification_ids))
        )
        rows = result.all()
    for notification, language in rows:
        payload = PushPayload(
            notification.id, notification.title[language], notification.body[language]
        )
        await context.gateways.push_gateway.send(notification.user_id, payload)


async def _deliver_payload(context: JobContext, payload: object) -> None:
    match _PAYLOAD.validate_python(payload):
        case Mail() as mail:
            await context.gateways.mailer.send_mail(mail)
        case PushBatch() as batch:
            await _send_push_batch(context, batch)
        case FileDeletion(file_id=file_id):
            await context.file_store.delete_variants(file_id)


def _is_retryable(message: OutboxMessage, error: BaseException) -> bool:
    if isinstance(error, RecipientRefusedError):
        return False
    # A notification loses its value with time, but deleted personal data must never stay stored.
    age = get_current_time() - message.created_at
    return message.kind == "file_deletion" or age < MAX_RETRY_DURATION


async def _record_result(
    session: AsyncSession, message: OutboxMessage, error: BaseException | None
) -> None:
    # Only the class of `error` is logged: its text can quote the mail, which can hold a code.
    log_arguments = (message.kind, message.id, type(error).__name__)
    if error is None:
        await session.delete(message)
    elif _is_retryable(message, error):
        logger.warning("Outbox %s %s failed with %s; retrying", *log_arguments)
        delay = FIRST_RETRY_DELAY * 2 ** min(message.attempt_count, MAX_BACKOFF_EXPONENT)
        message.attempt_count += 1
        message.next_attempt_at = get_current_time() + delay
    else:
        logger.error("Outbox %s %s failed with %s; discarded", *log_arguments)
        await session.delete(message)


async def _discard_superseded_mails(session: AsyncSession, message: OutboxMessage) -> None:
    """Prevent an outdated mail from being retried after the delivered `message`."""
    if collapse_key := message.payload.get("collapse_key"):
        await session.execute(
            delete(OutboxMessage).where(
                OutboxMessage.account_id == message.account_id,
                OutboxMessage.payload["collapse_key"].astext == collapse_key,
                OutboxMessage.created_at < message.created_at,
            )
        )


async def _lock_due_messages(session: AsyncSession, kind: str) -> Sequence[OutboxMessage]:
    # A drain starts every 2 s. Without this lock, a stalled kind would occupy every worker process.
    queue_key = func.hashtextextended(f"outbox:{kind}", 0)
    if not await session.scalar(select(func.pg_try_advisory_xact_lock(queue_key))):
        return []
    messages = await session.scalars(
        select(OutboxMessage)
        .where(OutboxMessage.kind == kind, OutboxMessage.next_attempt_at <= get_current_time())
        .order_by(OutboxMessage.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    return messages.all()


async def _drain_queue(context: JobContext, kind: str) -> None:
    while True:
        async with context.session_factory.begin() as session:
            messages = await _lock_due_messages(session, kind)
            if not messages:
                return
            deliveries = [_deliver_payload(context, message.payload) for message in messages]
            errors = await asyncio.gather(*deliveries, return_exceptions=True)
            results = list(zip(messages, errors, strict=True))
            for message, error in results:
                await _record_result(session, message, error)
            # A second pass, because it can delete a message of this batch.
            for message, error in results:
                if error is None:
                    await _discard_superseded_mails(session, message)


async def drain_outbox(context: JobContext) -> None:
    """Deliver every due message. A crash releases the locks, so the messages are retried."""
    async with asyncio.TaskGroup() as task_group:
        for kind in PAYLOAD_KINDS:
            task_group.create_task(_drain_queue(context, kind))
