import pytest

from tests.support.calls import (
    confirm_call,
    get_own_call,
    get_progress,
    post_confirmation,
    send_call,
)
from tests.support.realtime import open_socket, receive_until
from tests.support.schedule import update_entry


async def test_confirmation_is_counted_once(owner, shoot, member, general_call):
    await confirm_call(member, shoot)
    await confirm_call(member, shoot)

    progress = await get_progress(owner, shoot)
    assert (progress["confirmed_count"], progress["called_count"]) == (1, 2)


@pytest.mark.parametrize(
    ("changes", "is_confirmed"),
    [
        ({"call_time": "06:30"}, False),
        ({"location": "Le Conquet"}, False),
        ({"is_next_day": True}, False),
        ({"note": "Bring boots"}, True),
    ],
)
async def test_confirmation_belongs_to_time_and_location(
    owner, shoot, member, member_call, changes, is_confirmed
):
    await confirm_call(member, shoot)

    await update_entry(owner, member_call, **changes)

    assert (await get_own_call(member, shoot))["is_confirmed"] is is_confirmed


async def test_confirmation_persists_after_a_change_to_another_call(
    owner, shoot, member, general_call, member_call
):
    await send_call(owner, shoot)
    await confirm_call(member, shoot)

    await update_entry(owner, general_call, call_time="09:00")
    await send_call(owner, shoot)

    assert (await get_own_call(member, shoot))["is_confirmed"]


async def test_confirmation_persists_after_the_first_send(owner, shoot, member, member_call):
    await confirm_call(member, shoot)

    await send_call(owner, shoot)

    assert (await get_own_call(member, shoot))["is_confirmed"]


async def test_confirmation_stays_cleared_when_a_sent_change_is_reverted(
    owner, shoot, member, member_call
):
    await confirm_call(member, shoot)
    entry = await update_entry(owner, member_call, call_time="06:30")
    await send_call(owner, shoot)

    await update_entry(owner, entry, call_time="07:00")

    assert not (await get_own_call(member, shoot))["is_confirmed"]


async def test_confirming_outdated_values_fails(owner, shoot, member, member_call):
    shown_slot = (await get_own_call(member, shoot))["slot"]
    await update_entry(owner, member_call, call_time="06:30")

    response = await post_confirmation(member, shoot, shown_slot)

    assert (response.status_code, response.json()["code"]) == (409, "call_changed")


async def test_confirming_without_a_call_fails(editor, shoot, member_call):
    response = await post_confirmation(editor, shoot, {"call_time": "07:00"})

    assert (response.status_code, response.json()["code"]) == (409, "no_call")


@pytest.mark.parametrize("call_time", ["7h", "24:00", "07:00:00Z", 700, None])
async def test_confirmation_rejects_invalid_time(member, shoot, member_call, call_time):
    response = await post_confirmation(member, shoot, {"call_time": call_time})

    assert list(response.json()["fields"]) == ["call_time"]


async def test_removal_deletes_the_confirmation(owner, shoot, member, general_call):
    await confirm_call(member, shoot)

    await owner.delete(f"/shoots/{shoot['id']}/members/{member.id}")

    progress = await get_progress(owner, shoot)
    assert (progress["confirmed_count"], progress["called_count"]) == (0, 1)


async def test_confirmation_is_published_to_the_owner(
    socket_url, owner, shoot, member, member_call
):
    async with open_socket(socket_url, owner, shoot) as socket:
        await confirm_call(member, shoot)

        assert (await receive_until(socket, "calls.changed"))[-1]["shoot_id"] == shoot["id"]


async def test_confirmation_is_not_published_to_other_members(
    socket_url, owner, shoot, member, general_call
):
    async with open_socket(socket_url, member, shoot) as socket:
        await confirm_call(owner, shoot)
        await update_entry(owner, general_call, note="Bring boots")

        messages = await receive_until(socket, "schedule.changed")

    assert "calls.changed" not in [message["type"] for message in messages]
