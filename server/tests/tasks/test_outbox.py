import asyncio
from datetime import timedelta
from unittest.mock import patch

from crewlight.core.outbox import OutboxMessage
from crewlight.tasks.outbox import drain_outbox
from tests.support.outbox import RECIPIENT, enqueue_mail


async def test_concurrent_drains_deliver_each_message_once(app, job_context):
    for index in range(10):
        await enqueue_mail(app, subject=str(index))

    await asyncio.gather(drain_outbox(job_context), drain_outbox(job_context))

    assert sorted(int(mail.subject) for mail in job_context.gateways.mailer.mails) == list(
        range(10)
    )


async def test_failed_message_is_retried_after_delay(app, job_context, read_mails, time_machine):
    time_machine.move_to(0, tick=False)
    await enqueue_mail(app)
    with patch.object(job_context.gateways.mailer, "send_mail", side_effect=ConnectionError):
        await drain_outbox(job_context)
    assert await read_mails(RECIPIENT) == []

    time_machine.shift(timedelta(seconds=5))

    assert len(await read_mails(RECIPIENT)) == 1


async def test_malformed_message_does_not_block_later_ones(app, read_mails):
    async with app.state.session_factory.begin() as session:
        session.add(OutboxMessage(payload={"kind": "unknown"}))
    await enqueue_mail(app)

    assert len(await read_mails(RECIPIENT)) == 1
