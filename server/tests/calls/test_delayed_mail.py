"""Call mail that an SMTP failure has delayed."""

from datetime import timedelta
from unittest.mock import patch

import pytest

from crewlight.tasks.outbox import drain_outbox
from tests.support.calls import send_call
from tests.support.schedule import create_entry, update_entry


@pytest.fixture(autouse=True)
async def failed_delivery(owner, editor, shoot, general_call, member_call, job_context):
    await send_call(owner, shoot)
    with patch.object(job_context.gateways.mailer, "send_mail", side_effect=ConnectionError):
        await drain_outbox(job_context)


@pytest.fixture
def read_mailed_times(read_mails, advance_time):
    """Return a function that delivers the new mails, then the retries, and lists their times."""

    async def read_recipient_times(recipient):
        await read_mails(recipient.email)
        advance_time(timedelta(minutes=1))
        return [mail.highlight for mail in await read_mails(recipient.email)]

    return read_recipient_times


async def test_changed_call_replaces_delayed_mail(
    owner, shoot, member, member_call, read_mailed_times
):
    await update_entry(owner, member_call, call_time="06:30")
    await send_call(owner, shoot)

    assert await read_mailed_times(member) == ["06:30"]


async def test_delayed_mail_of_unaffected_member_is_kept(
    owner, shoot, editor, member_call, read_mailed_times
):
    await update_entry(owner, member_call, call_time="06:30")
    await send_call(owner, shoot)

    assert await read_mailed_times(editor) == ["08:00"]


async def test_call_of_another_day_keeps_delayed_mail(owner, shoot, member, read_mailed_times):
    await create_entry(owner, shoot, date=shoot["end_date"], call_time="10:00", is_call=True)
    await send_call(owner, shoot, shoot["end_date"])

    assert sorted(await read_mailed_times(member)) == ["07:00", "10:00"]
