import asyncio

from crewlight.calls.sending import MIN_REMINDER_INTERVAL
from tests.support.calls import confirm_call, list_call_notifications, send_call, send_reminder
from tests.support.schedule import update_entry


async def test_reminder_reaches_only_unconfirmed_members(
    owner, shoot, member, editor, general_call
):
    await send_call(owner, shoot)
    await confirm_call(editor, shoot)

    await send_reminder(owner, shoot)

    [reminder, _] = await list_call_notifications(member)
    assert reminder["title"] == "Please confirm your call for Wed 8 Mar: 08:00"
    assert len(await list_call_notifications(editor)) == 1


async def test_reminder_skips_its_sender(owner, editor, shoot, general_call):
    await send_call(editor, shoot)

    assert (await send_reminder(owner, shoot))["recipient_count"] == 0


async def test_reminder_skips_an_unsent_change(owner, shoot, member_call):
    await send_call(owner, shoot)
    await update_entry(owner, member_call, call_time="06:30")

    assert (await send_reminder(owner, shoot))["recipient_count"] == 0


async def test_reminder_mail_has_the_confirmation_link(
    owner, shoot, member, member_call, read_mails
):
    await send_call(owner, shoot)

    await send_reminder(owner, shoot)

    [call_mail, reminder_mail] = await read_mails(member.email)
    assert reminder_mail.button.url == call_mail.button.url


async def test_concurrent_reminders_send_once(owner, shoot, member, member_call):
    await send_call(owner, shoot)

    await asyncio.gather(send_reminder(owner, shoot), send_reminder(owner, shoot))

    assert len(await list_call_notifications(member)) == 2


async def test_reminder_can_be_repeated_after_the_interval(owner, shoot, member_call, advance_time):
    await send_call(owner, shoot)
    await send_reminder(owner, shoot)

    advance_time(MIN_REMINDER_INTERVAL)

    assert (await send_reminder(owner, shoot))["recipient_count"] == 1
