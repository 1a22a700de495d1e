import datetime
import re
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, BeforeValidator, Field, PlainSerializer, WithJsonSchema

from crewlight.core.idempotency import IdempotentCreate
from crewlight.core.schemas import BLANK_AS_NONE, MULTILINE, SINGLE_LINE, CalendarDate, Schema
from crewlight.schedule.errors import InvalidTimeError
from crewlight.shoots.memberships import MAX_MEMBERS_PER_SHOOT

TIME_PATTERN = "^([01][0-9]|2[0-3]):[0-5][0-9]$"


def format_time(value: datetime.time) -> str:
    return value.isoformat("minutes")


def _parse_time(value: object) -> datetime.time:
    if isinstance(value, datetime.time):
        return value
    if isinstance(value, str) and re.fullmatch(TIME_PATTERN, value):
        return datetime.time.fromisoformat(value)
    raise InvalidTimeError


WallClockTime = Annotated[
    datetime.time,
    BeforeValidator(_parse_time),
    PlainSerializer(format_time, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": TIME_PATTERN}),
]
Location = Annotated[str | None, Field(max_length=200), SINGLE_LINE, BLANK_AS_NONE]
Note = Annotated[str | None, Field(max_length=500), MULTILINE, BLANK_AS_NONE]
MemberIds = Annotated[
    list[UUID] | None,
    Field(
        min_length=1,
        max_length=MAX_MEMBERS_PER_SHOOT,
        description="User ids of the chosen members, or null for everyone.",
    ),
]


class ScheduleEntryCreate(IdempotentCreate):
    shoot_id: UUID
    date: CalendarDate
    call_time: WallClockTime | None = None
    is_next_day: bool = False
    location: Location = None
    note: Note = None
    is_call: bool | None = Field(
        default=None, description="By default, true for the first entry of a day that has a time."
    )
    member_ids: MemberIds = None


class ScheduleEntryUpdate(Schema):
    version: int = Field(description="The version on which the changes are based.")
    date: CalendarDate | MISSING = MISSING
    call_time: WallClockTime | None = None
    is_next_day: bool | MISSING = MISSING
    location: Location = None
    note: Note = None
    is_call: bool | MISSING = MISSING
    member_ids: MemberIds = None


class ScheduleDayCopy(IdempotentCreate):
    source_date: CalendarDate
    target_date: CalendarDate


class ScheduleEntryDetail(Schema):
    id: UUID
    shoot_id: UUID
    date: datetime.date
    call_time: WallClockTime | None
    is_next_day: bool = Field(description="True if call_time is on the day after date.")
    location: str | None
    note: str | None
    is_call: bool
    member_ids: list[UUID] | None = Field(
        description="User ids. Null for everyone; empty if every chosen member has left."
    )
    version: int


class CalendarLink(Schema):
    url: str = Field(description="Works for a few minutes, without an access token.")
