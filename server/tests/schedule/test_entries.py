import asyncio
from datetime import date
from uuid import uuid4

import pytest
from sqlalchemy import insert

from crewlight.schedule.models import ScheduleEntry
from crewlight.schedule.service import MAX_ENTRIES_PER_SHOOT
from tests.support.realtime import open_socket, receive_message
from tests.support.schedule import create_entry, list_entries, patch_entry, post_entry, update_entry
from tests.support.shoots import create_draft


async def test_member_reads_entry_of_editor(editor, member, shoot):
    entry = await create_entry(editor, shoot, note="Scenes 12–14")

    assert await list_entries(member, shoot) == [entry]


async def test_date_and_time_are_returned_unchanged_on_day_of_clock_change(owner, shoot):
    entry = await create_entry(owner, shoot, date="2027-03-28", call_time="02:30")

    assert (entry["date"], entry["call_time"]) == ("2027-03-28", "02:30")


async def test_only_first_timed_entry_of_day_is_call_by_default(owner, shoot):
    call_times = [None, "08:00", "13:00"]

    entries = [await create_entry(owner, shoot, call_time=value) for value in call_times]

    assert [entry["is_call"] for entry in entries] == [False, True, False]


async def test_create_fails_when_call_has_no_time(owner, shoot):
    response = await post_entry(owner, shoot, call_time=None, is_call=True)

    assert response.json()["fields"] == {"call_time": "A call needs a time."}


@pytest.mark.parametrize("call_time", ["24:00", "7h30", "07:30:15", "07:30Z", "07:30\n", "", 450])
async def test_create_names_expected_format_of_invalid_time(owner, shoot, call_time):
    response = await post_entry(owner, shoot, call_time=call_time)

    assert "such as 07:30" in response.json()["fields"]["call_time"]


async def test_create_fails_when_note_is_too_long(owner, shoot):
    response = await post_entry(owner, shoot, note="é" * 501)

    assert response.json()["fields"] == {"note": "Use at most 500 characters."}


async def test_blank_text_is_stored_as_null(owner, shoot):
    entry = await create_entry(owner, shoot, location="  ", note="\n")

    assert (entry["location"], entry["note"]) == (None, None)


async def test_pages_list_untimed_entries_first_and_after_midnight_entries_last(owner, shoot):
    await create_entry(owner, shoot, call_time="01:30", is_next_day=True)
    for call_time in ["22:00", "18:00", None]:
        await create_entry(owner, shoot, call_time=call_time)
    path = f"/shoots/{shoot['id']}/schedule"

    first_page = (await owner.get(path, params={"limit": 2})).json()
    second_page = (await owner.get(path, params={"cursor": first_page["next_cursor"]})).json()

    entries = first_page["items"] + second_page["items"]
    assert [entry["call_time"] for entry in entries] == [None, "18:00", "22:00", "01:30"]


async def test_concurrent_creates_with_same_id_make_one_call(owner, shoot):
    entry_id = str(uuid4())

    await asyncio.gather(*(create_entry(owner, shoot, id=entry_id) for _ in range(3)))

    assert [entry["is_call"] for entry in await list_entries(owner, shoot)] == [True]


async def test_retried_create_keeps_edits_made_since_first_attempt(owner, shoot):
    entry = await create_entry(owner, shoot)

    assert (await create_entry(owner, shoot, id=entry["id"], note="Lunch"))["note"] == "Lunch"


async def test_retried_create_does_not_overwrite_change_of_another_editor(owner, editor, shoot):
    entry = await create_entry(owner, shoot)
    await update_entry(editor, entry, call_time="06:30")

    response = await post_entry(owner, shoot, id=entry["id"])

    assert response.json()["code"] == "schedule_entry_conflict"


async def test_create_fails_with_id_of_entry_in_another_shoot(owner, user, shoot):
    entry = await create_entry(owner, shoot)

    response = await post_entry(user, await create_draft(user), id=entry["id"])

    assert response.json()["code"] == "conflict"


async def test_create_fails_at_entry_limit(app, owner, shoot):
    flags = {"is_next_day": False, "is_call": False, "is_for_everyone": True}
    row = {"shoot_id": shoot["id"], "date": date(2030, 5, 1), **flags}
    async with app.state.session_factory.begin() as session:
        await session.execute(insert(ScheduleEntry), [row] * (MAX_ENTRIES_PER_SHOOT - 1))
    await create_entry(owner, shoot)

    response = await post_entry(owner, shoot)

    assert response.json()["message"] == "A shoot can have at most 2000 schedule entries."


async def test_update_keeps_omitted_fields(owner, member, shoot):
    entry = await create_entry(owner, shoot, note="Pre-light", member_ids=[member.id])

    updated_entry = await update_entry(owner, entry, call_time="06:30")

    assert updated_entry == {**entry, "call_time": "06:30", "version": 2}


async def test_clearing_time_clears_after_midnight_flag(owner, shoot):
    entry = await create_entry(owner, shoot, call_time="01:00", is_next_day=True, is_call=False)

    assert (await update_entry(owner, entry, call_time=None))["is_next_day"] is False


async def test_one_of_two_concurrent_updates_fails_with_conflict(owner, editor, shoot):
    entry = await create_entry(owner, shoot)

    responses = await asyncio.gather(
        patch_entry(owner, entry, call_time="06:30"), patch_entry(editor, entry, call_time="09:00")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_retried_update_is_not_conflict(owner, shoot):
    entry = await create_entry(owner, shoot)
    updated_entry = await update_entry(owner, entry, call_time="06:30")

    assert await update_entry(owner, entry, call_time="06:30") == updated_entry


async def test_update_fails_when_entry_was_deleted(owner, shoot):
    entry = await create_entry(owner, shoot)
    await owner.delete(f"/schedule-entries/{entry['id']}")

    response = await patch_entry(owner, entry, note="Lunch")

    assert response.json()["code"] == "schedule_entry_not_found"


async def test_delete_removes_only_that_entry(editor, shoot):
    call = await create_entry(editor, shoot)
    lunch = await create_entry(editor, shoot, call_time="13:00")

    await editor.delete(f"/schedule-entries/{lunch['id']}")

    assert await list_entries(editor, shoot) == [call]


async def test_schedule_stays_editable_after_wrap(owner, shoot):
    await owner.post(f"/shoots/{shoot['id']}/wrap")

    assert (await post_entry(owner, shoot)).status_code == 201


async def test_each_write_publishes_schedule_changed(socket_url, owner, member, shoot):
    async with open_socket(socket_url, member, shoot) as socket:
        entry = await create_entry(owner, shoot)
        await update_entry(owner, entry, call_time="06:30")
        await owner.delete(f"/schedule-entries/{entry['id']}")

        event_types = [(await receive_message(socket))["type"] for _ in range(3)]

    assert event_types == ["schedule.changed"] * 3
