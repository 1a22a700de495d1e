import asyncio
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from sqlalchemy import select

from crewlight.core.outbox import (
    FileDeletion,
    OutboxMessage,
    RecipientRefusedError,
    enqueue_message,
)
from crewlight.tasks.outbox import MAX_RETRY_DURATION, drain_outbox
from tests.support.outbox import RECIPIENT, enqueue_mail
from tests.support.realtime import open_socket, receive_until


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
        session.add(OutboxMessage(kind="mail", payload={}))
    await enqueue_mail(app)

    assert len(await read_mails(RECIPIENT)) == 1


async def list_queued_kinds(app):
    async with app.state.session_factory() as session:
        return list(await session.scalars(select(OutboxMessage.kind)))


async def test_mail_to_refused_recipient_is_discarded(app, job_context):
    await enqueue_mail(app)

    with patch.object(job_context.gateways.mailer, "send_mail", side_effect=RecipientRefusedError):
        await drain_outbox(job_context)

    assert await list_queued_kinds(app) == []


async def test_only_file_deletion_is_retried_indefinitely(app, job_context, advance_time):
    await enqueue_mail(app)
    async with app.state.session_factory.begin() as session:
        enqueue_message(session, FileDeletion(file_id=uuid4()))
    advance_time(MAX_RETRY_DURATION)

    with (
        patch.object(job_context.gateways.mailer, "send_mail", side_effect=ConnectionError),
        patch.object(job_context.file_store, "delete_variants", side_effect=ConnectionError),
    ):
        await drain_outbox(job_context)

    assert await list_queued_kinds(app) == ["file_deletion"]


@pytest.fixture
async def stalled_drain(app, job_context):
    """A drain whose mail delivery lasts until the test ends."""
    started, released = asyncio.Event(), asyncio.Event()

    async def send_mail(_mail):
        started.set()
        await released.wait()

    await enqueue_mail(app)
    with patch.object(job_context.gateways.mailer, "send_mail", send_mail):
        task = asyncio.create_task(drain_outbox(job_context))
        await started.wait()
        yield
        released.set()
        await task


@pytest.mark.usefixtures("stalled_drain")
async def test_stalled_mail_does_not_block_push(app, job_context, socket_url, owner, shoot):
    await enqueue_mail(app)
    await owner.post(f"/shoots/{shoot['id']}/wrap")

    async with open_socket(socket_url, owner) as socket:
        await asyncio.wait_for(drain_outbox(job_context), timeout=20)

        assert await receive_until(socket, "push.received")
