from datetime import datetime

import pytest

from tests.support.calls import get_call_day, get_own_call, list_call_days, send_call
from tests.support.schedule import create_entry, update_entry
from tests.support.shoots import add_member, create_shoot
from tests.support.users import create_user


async def list_upcoming_calls(user):
    return (await user.get("/calls")).raise_for_status().json()["items"]


async def test_upcoming_calls_span_shoots_in_date_order(owner, general_call):
    other_shoot = await create_shoot(owner, title="Neon Hours", start_date="2090-03-01")
    await create_entry(owner, other_shoot)

    calls = await list_upcoming_calls(owner)

    assert [call["shoot_title"] for call in calls] == ["Neon Hours", "The Last Keeper"]


async def test_named_call_replaces_the_general_call(member, general_call, member_call):
    [call] = await list_upcoming_calls(member)

    assert (call["slot"]["call_time"], call["general_slot"]["call_time"]) == ("07:00", "08:00")


async def test_upcoming_calls_omit_calls_of_other_members(owner, member_call):
    assert await list_upcoming_calls(owner) == []


async def test_upcoming_calls_omit_shoots_of_other_users(user, general_call):
    assert await list_upcoming_calls(user) == []


async def test_upcoming_calls_omit_archived_shoots(owner, shoot, general_call):
    await owner.post(f"/shoots/{shoot['id']}/archive")

    assert await list_upcoming_calls(owner) == []


@pytest.mark.parametrize(
    ("current_time", "expected_count"),
    [("2090-03-09T04:50+01:00", 1), ("2090-03-09T05:00+01:00", 0)],
)
async def test_next_day_call_expires_four_hours_after_its_start(
    app, time_machine, current_time, expected_count
):
    time_machine.move_to(datetime.fromisoformat(current_time))
    owner = await create_user(app)
    shoot = await create_shoot(owner)
    await create_entry(owner, shoot, date="2090-03-08", call_time="01:00", is_next_day=True)

    assert len(await list_upcoming_calls(owner)) == expected_count


async def test_start_follows_the_clock_change_at_the_shoot(owner, shoot):
    for date in ("2090-03-25", "2090-03-26"):
        await create_entry(owner, shoot, date=date)

    calls = await list_upcoming_calls(owner)

    assert [call["starts_at"] for call in calls] == ["2090-03-25T07:00:00Z", "2090-03-26T06:00:00Z"]


async def test_call_shows_the_live_time_before_it_is_sent(owner, shoot, member, member_call):
    await send_call(owner, shoot)

    await update_entry(owner, member_call, call_time="06:30")

    call = await get_own_call(member, shoot)
    assert (call["slot"]["call_time"], call["previous_slot"]["call_time"]) == ("06:30", "07:00")


async def test_call_keeps_the_previous_time_after_it_is_sent(owner, shoot, member, member_call):
    await send_call(owner, shoot)
    await update_entry(owner, member_call, call_time="06:30")

    await send_call(owner, shoot)

    call = await get_own_call(member, shoot)
    assert call["previous_slot"]["call_time"] == "07:00"
    assert call["changed_at"] is not None


async def test_day_shows_the_cancelled_call(owner, shoot, member, member_call):
    await send_call(owner, shoot)

    await owner.delete(f"/schedule-entries/{member_call['id']}")

    day = await get_call_day(member, shoot)
    assert (day["own_call"], day["own_cancelled_slot"]["call_time"]) == (None, "07:00")


async def test_progress_is_for_editors_only(shoot, member, editor, general_call):
    assert (await get_call_day(member, shoot))["progress"] is None
    assert (await get_call_day(editor, shoot))["progress"]["called_count"] == 3


async def test_past_day_has_the_own_call_but_no_progress(owner, shoot):
    await create_entry(owner, shoot, date="2020-01-01")

    [day] = await list_call_days(owner, shoot)

    assert (day["own_call"]["slot"]["call_time"], day["progress"]) == ("08:00", None)


@pytest.mark.parametrize("path_template", ["/calls", "/shoots/{id}/calls"])
async def test_cursor_continues_the_list(owner, shoot, general_call, path_template):
    await create_entry(owner, shoot, date="2090-03-09")
    path = path_template.format_map(shoot)
    cursor = (await owner.get(path, params={"limit": 1})).json()["next_cursor"]

    page = (await owner.get(path, params={"cursor": cursor})).json()

    assert [item["date"] for item in page["items"]] == ["2090-03-09"]


@pytest.mark.parametrize(
    "path_template", ["/calls", "/shoots/{id}/calls", "/shoots/{id}/calls/{start_date}/roster"]
)
async def test_statement_count_is_independent_of_row_count(
    app, owner, shoot, general_call, sql_statements, path_template
):
    path = path_template.format_map(shoot)
    sql_statements.clear()
    await owner.get(path)
    expected_count = len(sql_statements)
    for date in ("2090-03-09", "2090-03-10"):
        await add_member(app, shoot)
        await create_entry(owner, shoot, date=date)
        await create_entry(owner, await create_shoot(owner))
        await send_call(owner, shoot, date)

    sql_statements.clear()
    (await owner.get(path)).raise_for_status()

    assert len(sql_statements) == expected_count
