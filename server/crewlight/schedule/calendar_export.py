"""A member's own calls as an iCalendar file."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from uuid import UUID, uuid5

from icalendar import Calendar, Event
from more_itertools import map_reduce
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.clock import get_current_time
from crewlight.core.concurrency import run_cpu_bound
from crewlight.core.exports import ExportedFile
from crewlight.core.i18n import Language, LocalizedText
from crewlight.schedule.call_resolution import (
    ScheduledCall,
    ShootDay,
    find_member_call,
    find_shoot_day,
    get_call_start,
    localize_shoot_day,
)
from crewlight.schedule.errors import NoOwnCallError
from crewlight.schedule.queries import list_call_dates, list_entries
from crewlight.schedule.schemas import format_time
from crewlight.shoots.models import Shoot
from crewlight.shoots.permissions import require_member

# The schedule has no end times.
EVENT_DURATION = timedelta(hours=1)
EVENT_SUMMARY = LocalizedText(en="{shoot} · Call {time}", fr="{shoot} · Convocation {time}")


def _build_event(
    shoot: Shoot,
    user_id: UUID,
    call: ScheduledCall,
    shoot_day: ShootDay | None,
    language: Language,
    export_time: datetime,
) -> Event:
    day_label = localize_shoot_day(shoot_day).translate(language) if shoot_day else None
    # UTC needs no VTIMEZONE component, in which icalendar starts daylight saving an hour late.
    start = get_call_start(call, shoot.time_zone).astimezone(UTC)
    summary = EVENT_SUMMARY.format(shoot=shoot.title, time=format_time(call.call_time))
    return Event.new(
        # A member has one call a day, so the UID is independent of time, location and entry.
        uid=uuid5(shoot.id, f"{user_id}/{call.date}"),
        # A calendar replaces an event only with one of a higher sequence.
        sequence=max(0, int((export_time - shoot.created_at).total_seconds())),
        stamp=export_time,
        start=start,
        end=start + EVENT_DURATION,
        summary=summary.translate(language),
        location=call.location,
        description="\n".join(filter(None, [day_label, call.note])) or None,
    )


def _render_calendar(
    shoot: Shoot,
    user_id: UUID,
    calls: Sequence[ScheduledCall],
    call_dates: Sequence[date],
    language: Language,
) -> bytes:
    calendar = Calendar(prodid="-//Crewlight//Calls//EN", version="2.0", method="PUBLISH")
    export_time = get_current_time()
    for call in calls:
        shoot_day = find_shoot_day(shoot, call_dates, call.date)
        calendar.add_component(_build_event(shoot, user_id, call, shoot_day, language, export_time))
    return bytes(calendar.to_ical())


async def require_member_calls(
    session: AsyncSession, shoot_id: UUID, user_id: UUID
) -> list[ScheduledCall]:
    days = map_reduce(await list_entries(session, shoot_id), keyfunc=lambda entry: entry.date)
    calls = [call for entries in days.values() if (call := find_member_call(entries, user_id))]
    if not calls:
        raise NoOwnCallError
    return calls


async def export_calendar(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, language: Language
) -> ExportedFile:
    shoot = await require_member(session, shoot_id, user_id)
    calls = await require_member_calls(session, shoot_id, user_id)
    call_dates = await list_call_dates(session, shoot_id)
    content = await run_cpu_bound(_render_calendar, shoot, user_id, calls, call_dates, language)
    return ExportedFile("calls.ics", "text/calendar", content)
