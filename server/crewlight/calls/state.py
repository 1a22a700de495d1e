"""The live schedule compared with what each member was sent and has confirmed."""

import datetime
from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from crewlight.calls.slots import CallSlot, build_slot, get_slot_start
from crewlight.core.clock import get_current_time
from crewlight.schedule.call_resolution import ShootDay, find_general_call
from crewlight.schedule.schemas import ScheduleEntryDetail
from crewlight.shoots.errors import MemberRequiredError
from crewlight.shoots.models import Membership, Shoot

# A call stays current for this long after its start, for a member who is late or lost.
CALL_GRACE_PERIOD = datetime.timedelta(hours=4)
_END_OF_DAY = CallSlot(datetime.time.min, is_next_day=True, location=None)


class CallHistory(NamedTuple):
    """The values of a CallRecord. The defaults represent a member who has no record."""

    sent_slot: CallSlot | None = None
    replaced_slot: CallSlot | None = None
    confirmed_slot: CallSlot | None = None
    sent_at: datetime.datetime | None = None
    reminded_at: datetime.datetime | None = None


@dataclass(frozen=True)
class CallState:
    """One member on one day. `slot` is their call in the live schedule, if they have one."""

    slot: CallSlot | None
    history: CallHistory

    @property
    def is_confirmed(self) -> bool:
        return self.slot is not None and self.history.confirmed_slot == self.slot

    @property
    def known_slot(self) -> CallSlot | None:
        """The slot last confirmed or sent. A send clears the confirmation of any other slot."""
        return self.history.confirmed_slot or self.history.sent_slot

    @property
    def is_unsent(self) -> bool:
        return self.slot != self.history.sent_slot or self.slot != self.known_slot

    @property
    def previous_slot(self) -> CallSlot | None:
        """The most recent other slot that the member confirmed or was sent."""
        history = self.history
        return self.find_other_slot(
            history.confirmed_slot, history.sent_slot, history.replaced_slot
        )

    @property
    def is_awaiting_confirmation(self) -> bool:
        return self.slot is not None and not self.is_unsent and not self.is_confirmed

    def find_other_slot(self, *slots: CallSlot | None) -> CallSlot | None:
        """Return the first of `slots` that is set and differs from the live call."""
        return next((slot for slot in slots if slot and slot != self.slot), None)


@dataclass(frozen=True)
class MemberCall(CallState):
    membership: Membership


@dataclass(frozen=True)
class DayState:
    shoot: Shoot
    date: datetime.date
    shoot_day: ShootDay | None
    # The entries that are calls, earliest first.
    entries: list[ScheduleEntryDetail]
    # One for each membership that was loaded.
    calls: list[MemberCall]

    @property
    def slots(self) -> list[CallSlot]:
        return [
            CallSlot(entry.call_time, entry.is_next_day, entry.location)
            for entry in self.entries
            if entry.call_time is not None
        ]

    @property
    def general_slot(self) -> CallSlot | None:
        return build_slot(find_general_call(self.entries))

    def get_call(self, user_id: UUID) -> MemberCall:
        for call in self.calls:
            if call.membership.user_id == user_id:
                return call
        # The membership ended between the access check and the load.
        raise MemberRequiredError

    def list_remindable_calls(self, sender_id: UUID) -> list[MemberCall]:
        return [
            call
            for call in self.calls
            if call.is_awaiting_confirmation and call.membership.user_id != sender_id
        ]

    def get_start(self, slot: CallSlot) -> datetime.datetime:
        return get_slot_start(slot, self.date, self.shoot.time_zone)

    def get_end(self, calls: Iterable[CallState]) -> datetime.datetime:
        """Return midnight at the shoot, or later while a live or sent call is still current."""
        slots = {*self.slots, *(call.known_slot for call in calls if call.known_slot)}
        expiry_times = [self.get_start(slot) + CALL_GRACE_PERIOD for slot in slots]
        return max([self.get_start(_END_OF_DAY), *expiry_times])

    @property
    def has_ended(self) -> bool:
        return self.get_end(self.calls) <= get_current_time()
