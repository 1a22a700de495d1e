"""The call of the person who presses Send call."""

from crewlight.auth.models import Account
from tests.support.calls import (
    get_own_call,
    get_progress,
    get_roster,
    list_call_notifications,
    send_call,
)
from tests.support.schedule import update_entry
from tests.support.users import update_row


async def test_sender_gets_no_notification_or_mail(owner, shoot, general_call, read_mails):
    await send_call(owner, shoot)

    assert await list_call_notifications(owner) == []
    assert await read_mails(owner.email) == []


async def test_unverified_sender_is_not_counted(app, owner, shoot, member, general_call):
    await update_row(app, Account, owner.id, is_email_verified=False)

    assert await send_call(owner, shoot) == {"recipient_count": 1, "unreachable_count": 0}


async def test_sending_own_call_confirms_it(owner, shoot, general_call):
    await send_call(owner, shoot)

    assert (await get_own_call(owner, shoot))["is_confirmed"]


async def test_unsent_count_excludes_the_viewer(owner, shoot, member, general_call):
    assert (await get_progress(owner, shoot))["unsent_count"] == 1


async def test_roster_marks_only_other_members_as_unsent(owner, shoot, member, general_call):
    members = (await get_roster(owner, shoot))["members"]

    assert [item["id"] for item in members if item["is_unsent"]] == [member.id]


async def test_sent_day_leaves_another_editor_nothing_to_send(owner, editor, shoot, general_call):
    await send_call(owner, shoot)

    assert (await get_progress(editor, shoot))["unsent_count"] == 0


async def test_earlier_sender_is_notified_by_another_editor(owner, editor, shoot, general_call):
    await send_call(owner, shoot)
    await update_entry(editor, general_call, call_time="06:30")

    await send_call(editor, shoot)

    [notification] = await list_call_notifications(owner)
    assert notification["title"] == "Call changed for Wed 8 Mar: 06:30"
