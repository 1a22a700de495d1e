from datetime import datetime, timedelta

import pytest
from icalendar import Calendar

from crewlight.schedule.calendar_links import LINK_LIFETIME
from tests.support.schedule import create_entry, update_entry
from tests.support.shoots import create_draft


async def export_events(member, shoot):
    response = await member.get(f"/shoots/{shoot['id']}/schedule/calendar")
    return Calendar.from_ical(response.raise_for_status().content).events


@pytest.fixture
async def calendar_url(owner, member, shoot):
    await create_entry(owner, shoot, call_time="06:30", member_ids=[member.id])
    response = await member.post(
        f"/shoots/{shoot['id']}/schedule/calendar-links", headers={"Accept-Language": "fr"}
    )
    return response.json()["url"]


async def test_calendar_has_only_own_calls(owner, member, shoot):
    await create_entry(owner, shoot)
    await create_entry(owner, shoot, call_time="06:30", is_call=True, member_ids=[member.id])
    await create_entry(owner, shoot, date=shoot["end_date"], member_ids=[owner.id])

    events = await export_events(member, shoot)

    assert [event.summary for event in events] == ["The Last Keeper · Call 06:30"]


@pytest.mark.parametrize(
    ("region", "date", "is_next_day", "expected_start"),
    [
        ("FR-BRE", "2027-03-27", False, "2027-03-27T06:30+01:00"),
        ("FR-BRE", "2027-03-28", False, "2027-03-28T06:30+02:00"),
        ("FR-BRE", "2027-03-27", True, "2027-03-28T06:30+02:00"),
        ("FR-BRE", "2027-10-31", False, "2027-10-31T06:30+01:00"),
        ("FR-972", "2027-03-28", False, "2027-03-28T06:30-04:00"),
    ],
)
async def test_event_starts_at_local_time_of_shoot(
    owner, region, date, is_next_day, expected_start
):
    draft = await create_draft(owner, region=region)
    await create_entry(owner, draft, date=date, call_time="06:30", is_next_day=is_next_day)

    [event] = await export_events(owner, draft)

    assert event.start == datetime.fromisoformat(expected_start)


async def test_changed_call_keeps_uid_and_raises_sequence(owner, shoot, advance_time):
    entry = await create_entry(owner, shoot)
    [first_event] = await export_events(owner, shoot)
    advance_time(timedelta(minutes=1))
    await update_entry(owner, entry, call_time="06:30")

    [second_event] = await export_events(owner, shoot)

    assert second_event.uid == first_event.uid
    assert second_event.sequence > first_event.sequence


async def test_each_day_has_its_own_uid(owner, shoot):
    await create_entry(owner, shoot)
    await create_entry(owner, shoot, date=shoot["end_date"])

    assert len({event.uid for event in await export_events(owner, shoot)}) == 2


async def test_calendar_syntax_in_note_stays_text(owner, shoot):
    note = "Plouzané; quai 2, à gauche\nEND:VEVENT"
    await create_entry(owner, shoot, note=note)

    [event] = await export_events(owner, shoot)

    assert event.description == f"Day 1 of 10\n{note}"


@pytest.mark.parametrize(("method", "resource"), [("GET", "calendar"), ("POST", "calendar-links")])
async def test_export_fails_without_own_call(owner, member, shoot, method, resource):
    await create_entry(owner, shoot, member_ids=[owner.id])

    response = await member.request(method, f"/shoots/{shoot['id']}/schedule/{resource}")

    assert response.json()["message"] == "You have no call on this shoot yet."


async def test_link_serves_calendar_of_its_creator_without_sign_in(client, calendar_url):
    [event] = Calendar.from_ical((await client.get(calendar_url)).content).events

    assert event.summary == "The Last Keeper · Convocation 06:30"


async def test_expired_link_shows_page_with_cause(client, calendar_url, advance_time):
    advance_time(LINK_LIFETIME + timedelta(seconds=1))

    assert "This link has expired." in (await client.get(calendar_url)).text


async def test_link_stops_working_when_member_is_removed(
    client, owner, member, shoot, calendar_url
):
    await owner.delete(f"/shoots/{shoot['id']}/members/{member.id}")

    assert (await client.get(calendar_url)).status_code == 403


async def test_link_token_is_not_access_token(client, calendar_url):
    headers = {"Authorization": f"Bearer {calendar_url.rpartition('/')[2]}"}

    assert (await client.get("/users/me", headers=headers)).status_code == 401
