"""The rules that turn entries into calls, for the call card, Confirm, the PDF and the calendar."""

import datetime
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from crewlight.core.i18n import LocalizedText
from crewlight.schedule.schemas import ScheduleEntryDetail, format_time
from crewlight.shoots.models import Shoot

SHOOT_DAY_LABEL = LocalizedText(
    en="Day {day_number} of {day_count}", fr="Jour {day_number} sur {day_count}"
)


@dataclass(frozen=True)
class ScheduledCall:
    date: datetime.date
    call_time: datetime.time
    is_next_day: bool
    location: str | None
    note: str | None


@dataclass(frozen=True)
class ShootDay:
    """The numbers in "Day 3 of 10"."""

    day_number: int
    day_count: int


def localize_shoot_day(shoot_day: ShootDay) -> LocalizedText:
    return SHOOT_DAY_LABEL.format(day_number=shoot_day.day_number, day_count=shoot_day.day_count)


def format_call_time(call_time: datetime.time, is_next_day: bool) -> str:
    return format_time(call_time) + (" +1" if is_next_day else "")


def get_call_start(call: ScheduledCall, time_zone: str) -> datetime.datetime:
    calendar_date = call.date + datetime.timedelta(days=1 if call.is_next_day else 0)
    return datetime.datetime.combine(calendar_date, call.call_time, ZoneInfo(time_zone))


def _find_earliest_call(entries: Iterable[ScheduleEntryDetail]) -> ScheduledCall | None:
    calls = [
        ScheduledCall(entry.date, entry.call_time, entry.is_next_day, entry.location, entry.note)
        for entry in entries
        if entry.is_call and entry.call_time is not None
    ]
    return min(calls, key=lambda call: (call.is_next_day, call.call_time), default=None)


def find_general_call(day_entries: Collection[ScheduleEntryDetail]) -> ScheduledCall | None:
    """Return the day's earliest call for everyone."""
    return _find_earliest_call(entry for entry in day_entries if entry.member_ids is None)


def resolve_call(
    day_entries: Collection[ScheduleEntryDetail], named_entries: Iterable[ScheduleEntryDetail]
) -> ScheduledCall | None:
    """Return the earliest call among the entries that name a member, or else the general call."""
    return _find_earliest_call(named_entries) or find_general_call(day_entries)


def find_member_call(
    day_entries: Collection[ScheduleEntryDetail], user_id: UUID
) -> ScheduledCall | None:
    named_entries = (entry for entry in day_entries if user_id in (entry.member_ids or ()))
    return resolve_call(day_entries, named_entries)


def find_shoot_day(
    shoot: Shoot, call_dates: Iterable[datetime.date], date: datetime.date
) -> ShootDay | None:
    """Number `date` among the shoot's days, or return None for a day off or outside the shoot.

    A date without a call between two of `call_dates` is a day off. Dates before the first and
    after the last count as shoot days, so that a partly planned shoot keeps its full length.
    """
    planned_dates = sorted({day for day in call_dates if shoot.start_date <= day <= shoot.end_date})
    if date not in planned_dates:
        return None
    leading_day_count = (planned_dates[0] - shoot.start_date).days
    trailing_day_count = (shoot.end_date - planned_dates[-1]).days
    return ShootDay(
        day_number=leading_day_count + planned_dates.index(date) + 1,
        day_count=leading_day_count + len(planned_dates) + trailing_day_count,
    )
