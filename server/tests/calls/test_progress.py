import pytest

from tests.support.calls import confirm_call, get_call_day, get_progress, get_roster, send_call
from tests.support.schedule import create_entry, update_entry
from tests.support.shoots import add_member, create_shoot, insert_members


@pytest.fixture
async def mixed_day(app, owner, editor, member, shoot, general_call, member_call):
    """Six members: two confirmed, one changed since confirming, one never sent, two sent."""
    await insert_members(app, shoot, 2)
    await create_entry(owner, shoot, call_time="11:00", is_call=True, member_ids=[member.id])
    await create_entry(owner, shoot, call_time="05:00", is_call=False, member_ids=[editor.id])
    await send_call(owner, shoot)
    await confirm_call(editor, shoot)
    await confirm_call(member, shoot)
    await update_entry(owner, member_call, call_time="06:30")
    await insert_members(app, shoot, 1)


async def test_progress_counts_members_in_each_state(owner, shoot, mixed_day):
    expected_counts = {
        "called_count": 6,
        "confirmed_count": 2,
        "unsent_count": 2,
        "remindable_count": 2,
    }

    assert (await get_progress(owner, shoot)).items() >= expected_counts.items()


async def test_day_list_agrees_with_roster(owner, shoot, mixed_day):
    assert await get_call_day(owner, shoot) == (await get_roster(owner, shoot))["day"]


async def test_progress_ignores_another_shoot_on_same_date(app, owner, member, shoot, general_call):
    other_shoot = await create_shoot(owner)
    await add_member(app, other_shoot, member)
    await create_entry(owner, other_shoot, member_ids=[member.id])
    await confirm_call(member, other_shoot)

    progress = await get_progress(owner, shoot)

    assert (progress["called_count"], progress["confirmed_count"]) == (2, 0)


async def test_day_ends_after_cancelled_night_call_of_member(owner, shoot, member_call):
    await update_entry(owner, member_call, call_time="02:00", is_next_day=True)
    await send_call(owner, shoot)
    await owner.delete(f"/schedule-entries/{member_call['id']}")

    assert (await get_call_day(owner, shoot))["ends_at"] == "2090-03-09T05:00:00Z"
