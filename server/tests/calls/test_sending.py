import asyncio

import pytest

from tests.support.calls import (
    build_day_path,
    confirm_call,
    get_progress,
    list_call_notifications,
    send_call,
)
from tests.support.realtime import open_socket, receive_until
from tests.support.schedule import create_entry, update_entry
from tests.support.shoots import add_member


async def test_editing_the_schedule_notifies_nobody(owner, member, member_call):
    await update_entry(owner, member_call, call_time="06:30")

    assert await list_call_notifications(member) == []


async def test_send_notifies_member_of_their_own_call(
    owner, shoot, member, general_call, member_call
):
    await send_call(owner, shoot)

    [notification] = await list_call_notifications(member)
    assert notification["title"] == "Your call for Wed 8 Mar: 07:00"
    assert notification["body"] == "The Last Keeper · Day 1 of 10 · Petit Minou lighthouse"
    assert notification["target_path"] == f"/shoot/{shoot['id']}?tab=schedule&date=2090-03-08"


async def test_change_notifies_only_the_affected_member(
    owner, shoot, member, editor, general_call, member_call
):
    await send_call(owner, shoot)
    await update_entry(owner, member_call, call_time="06:30")

    await send_call(owner, shoot)

    assert len(await list_call_notifications(member)) == 2
    assert len(await list_call_notifications(editor)) == 1


async def test_change_mail_has_old_and_new_values(owner, shoot, member, member_call, read_mails):
    await send_call(owner, shoot)
    await update_entry(owner, member_call, call_time="06:30", location="Le Conquet")

    await send_call(owner, shoot)

    [_, mail] = await read_mails(member.email)
    assert mail.subject == "Call changed for Wed 8 Mar: 06:30"
    assert mail.paragraphs[1:] == ["Le Conquet", "Was 07:00, Petit Minou lighthouse"]


async def test_mail_uses_the_recipient_language(owner, shoot, member, member_call, read_mails):
    (await member.put("/users/me/language", json={"language": "fr"})).raise_for_status()

    await send_call(owner, shoot)

    [mail] = await read_mails(member.email)
    assert mail.subject == "Votre convocation du mer. 8 mars\u00a0: 07:00"


async def test_next_day_call_names_its_calendar_date(owner, shoot, member, member_call):
    await update_entry(owner, member_call, call_time="00:00", is_next_day=True)

    await send_call(owner, shoot)

    [notification] = await list_call_notifications(member)
    assert notification["title"] == "Your call for Wed 8 Mar: 00:00 +1"
    assert "After midnight, on Thu 9 Mar" in notification["body"]


async def test_concurrent_sends_notify_once(owner, editor, shoot, member, member_call, read_mails):
    await asyncio.gather(send_call(owner, shoot), send_call(editor, shoot))

    assert len(await list_call_notifications(member)) == 1
    assert len(await read_mails(member.email)) == 1


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [
        ({"call_time": "06:30"}, 1),
        ({"location": "Le Conquet"}, 1),
        ({"location": None}, 1),
        ({"is_next_day": True}, 1),
        ({"is_call": False}, 1),
        ({"date": "2090-03-09"}, 1),
        ({"note": "Bring boots"}, 0),
        ({"location": " Petit  Minou lighthouse "}, 0),
    ],
)
async def test_only_a_different_time_or_location_is_unsent(
    owner, shoot, member_call, changes, expected_count
):
    await send_call(owner, shoot)

    await update_entry(owner, member_call, **changes)

    assert (await get_progress(owner, shoot))["unsent_count"] == expected_count


async def test_reverted_edit_sends_nothing(owner, shoot, member_call):
    await send_call(owner, shoot)
    entry = await update_entry(owner, member_call, call_time="06:30")
    await update_entry(owner, entry, call_time="07:00")

    assert (await send_call(owner, shoot))["recipient_count"] == 0


async def test_reverted_edit_is_sent_to_member_who_confirmed_it(owner, shoot, member, member_call):
    await send_call(owner, shoot)
    entry = await update_entry(owner, member_call, call_time="09:00")
    await confirm_call(member, shoot)
    await update_entry(owner, entry, call_time="07:00")

    await send_call(owner, shoot)

    [notification, _] = await list_call_notifications(member)
    assert notification["title"] == "Call changed for Wed 8 Mar: 07:00"
    assert notification["body"].endswith("Was 09:00")


async def test_cancellation_is_sent_once(owner, shoot, member, member_call, read_mails):
    await send_call(owner, shoot)
    await owner.delete(f"/schedule-entries/{member_call['id']}")

    await send_call(owner, shoot)
    await send_call(owner, shoot)

    [_, mail] = await read_mails(member.email)
    assert mail.subject == "Call cancelled for Wed 8 Mar"
    assert mail.paragraphs == ["The Last Keeper", "Was 07:00, Petit Minou lighthouse"]


async def test_cancellation_mail_links_to_schedule(owner, shoot, member, member_call, read_mails):
    await send_call(owner, shoot)
    await owner.delete(f"/schedule-entries/{member_call['id']}")

    await send_call(owner, shoot)

    [_, mail] = await read_mails(member.email)
    assert "tab%3Dschedule" in mail.button.url


async def test_cancellation_reaches_member_who_confirmed_before_any_send(
    owner, shoot, member, member_call
):
    await confirm_call(member, shoot)
    await owner.delete(f"/schedule-entries/{member_call['id']}")

    await send_call(owner, shoot)

    [notification] = await list_call_notifications(member)
    assert notification["title"] == "Call cancelled for Wed 8 Mar"


async def test_member_who_joins_after_a_send_is_unsent(app, owner, shoot, general_call):
    await send_call(owner, shoot)

    await add_member(app, shoot)

    assert (await get_progress(owner, shoot))["unsent_count"] == 1


async def test_unverified_member_is_notified_in_the_app_only(
    app, owner, shoot, general_call, read_mails
):
    member = await add_member(app, shoot, is_email_verified=False)

    delivery = await send_call(owner, shoot)

    assert delivery == {"recipient_count": 1, "unreachable_count": 1}
    assert len(await list_call_notifications(member)) == 1
    assert await read_mails(member.email) == []


async def test_send_fails_for_a_past_day(owner, shoot):
    date = "2020-01-01"
    await create_entry(owner, shoot, date=date)

    response = await owner.post(f"{build_day_path(shoot, date)}/send")

    assert (response.status_code, response.json()["code"]) == (409, "day_ended")


@pytest.mark.parametrize("date", ["tomorrow", "2090-02-30", "9999-12-31", "0001-01-01"])
async def test_send_rejects_invalid_date(owner, shoot, date):
    response = await owner.post(f"{build_day_path(shoot, date)}/send")

    assert response.status_code == 422


async def test_send_publishes_to_the_room(socket_url, owner, shoot, editor, member_call):
    async with open_socket(socket_url, editor, shoot) as socket:
        await send_call(owner, shoot)

        assert (await receive_until(socket, "calls.changed"))[-1]["shoot_id"] == shoot["id"]


async def test_send_statement_count_is_independent_of_crew_size(
    app, owner, shoot, member, general_call, sql_statements
):
    sql_statements.clear()
    await send_call(owner, shoot)
    expected_count = len(sql_statements)
    for _ in range(5):
        await add_member(app, shoot)
    await create_entry(owner, shoot, date="2090-03-09")

    sql_statements.clear()
    await send_call(owner, shoot, "2090-03-09")

    assert len(sql_statements) == expected_count
