import datetime
import hashlib
from dataclasses import dataclass

from pydantic_core import to_json

from crewlight.schedule.call_resolution import ScheduledCall, get_call_start
from crewlight.schedule.schemas import WallClockTime

DIGEST_LENGTH = 12


@dataclass(frozen=True)
class CallSlot:
    """The time and location of a call: the values that are sent and confirmed."""

    call_time: WallClockTime
    is_next_day: bool
    location: str | None


def build_slot(call: ScheduledCall | None) -> CallSlot | None:
    return CallSlot(call.call_time, call.is_next_day, call.location) if call else None


def get_slot_start(slot: CallSlot, date: datetime.date, time_zone: str) -> datetime.datetime:
    """Return the start in UTC, so that adding a duration is exact across a clock change."""
    call = ScheduledCall(date, slot.call_time, slot.is_next_day, slot.location, note=None)
    return get_call_start(call, time_zone).astimezone(datetime.UTC)


def compute_slot_digest(slot: CallSlot) -> str:
    return hashlib.sha256(to_json(slot)).hexdigest()[:DIGEST_LENGTH]
