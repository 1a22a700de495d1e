"""What a call sheet says, independent of its layout."""

import datetime
from collections.abc import Sequence
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from more_itertools import map_reduce
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.call_sheets import labels
from crewlight.core.clock import get_current_time
from crewlight.core.i18n import Language, localize_date
from crewlight.crew.queries import list_crew
from crewlight.crew.schemas import CrewMember
from crewlight.schedule.call_resolution import ShootDay, find_shoot_day
from crewlight.schedule.errors import EmptyDayError
from crewlight.schedule.queries import list_call_dates, list_entries
from crewlight.schedule.schemas import ScheduleEntryDetail
from crewlight.shoots.models import Shoot

MAX_AUDIENCE_NAMES = 12


@dataclass(frozen=True)
class CallSheet:
    shoot: Shoot
    date: datetime.date
    shoot_day: ShootDay | None
    entries: Sequence[ScheduleEntryDetail]
    # Keyed by department label, in call sheet order.
    departments: dict[str, list[CrewMember]]
    # In the shoot's time zone.
    issued_at: datetime.datetime
    language: Language


async def load_call_sheet(
    session: AsyncSession, shoot: Shoot, date: datetime.date, language: Language
) -> CallSheet:
    entries = await list_entries(session, shoot.id, date)
    if not entries:
        raise EmptyDayError
    crew = await list_crew(session, shoot, language)
    return CallSheet(
        shoot=shoot,
        date=date,
        shoot_day=find_shoot_day(shoot, await list_call_dates(session, shoot.id), date),
        entries=entries,
        departments=map_reduce(crew, keyfunc=lambda member: member.department_label),
        issued_at=get_current_time().astimezone(ZoneInfo(shoot.time_zone)),
        language=language,
    )


def describe_audience(sheet: CallSheet, entry: ScheduleEntryDetail) -> str:
    """Name the departments that `entry` includes whole, then its other members."""
    if entry.member_ids is None:
        return labels.EVERYONE.translate(sheet.language)
    member_ids = set(entry.member_ids)
    department_labels: list[str] = []
    names: list[str] = []
    for department_label, members in sheet.departments.items():
        chosen_names = [member.display_name for member in members if member.id in member_ids]
        if len(chosen_names) == len(members) > 1:
            department_labels.append(department_label)
        else:
            names += chosen_names
    if len(names) > MAX_AUDIENCE_NAMES:
        names[MAX_AUDIENCE_NAMES:] = [f"+{len(names) - MAX_AUDIENCE_NAMES}"]
    return ", ".join(department_labels + names) or labels.NOBODY.translate(sheet.language)


def build_file_name(sheet: CallSheet) -> str:
    file_name = (
        labels.NUMBERED_FILE_NAME.format(day_number=sheet.shoot_day.day_number)
        if sheet.shoot_day
        else labels.DATED_FILE_NAME.format(date=localize_date(sheet.date, "d MMMM"))
    )
    return file_name.translate(sheet.language)
