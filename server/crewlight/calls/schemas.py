import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from crewlight.calls.slots import CallSlot
from crewlight.core.schemas import Schema
from crewlight.schedule.call_resolution import ShootDay
from crewlight.schedule.schemas import Location, WallClockTime


class CallConfirmation(Schema):
    """The values that the member was shown. They must still be the live call."""

    call_time: WallClockTime
    is_next_day: bool = False
    location: Location = None


class OwnCall(Schema):
    shoot_id: UUID
    shoot_title: str
    time_zone: str
    date: datetime.date
    shoot_day: ShootDay | None = Field(description="Null outside the shoot's dates.")
    slot: CallSlot
    previous_slot: CallSlot | None
    general_slot: CallSlot | None
    changed_at: datetime.datetime | None = Field(description="When the change to slot was sent.")
    starts_at: datetime.datetime
    expires_at: datetime.datetime = Field(description="When it stops being the current call.")
    is_confirmed: bool


class CallProgress(Schema):
    called_count: int
    confirmed_count: int
    unsent_count: int = Field(description="The members whom Send call would notify.")
    remindable_count: int = Field(description="Sent and unconfirmed, the viewer excluded.")
    sent_at: datetime.datetime | None
    reminded_at: datetime.datetime | None


class CallDay(Schema):
    date: datetime.date
    shoot_day: ShootDay | None
    general_slot: CallSlot | None
    first_slot: CallSlot | None = Field(description="Null if every call was cancelled.")
    expires_at: datetime.datetime | None = Field(description="When its last call expires.")
    ends_at: datetime.datetime = Field(description="Calls can be sent until this time.")
    own_call: OwnCall | None
    own_cancelled_slot: CallSlot | None
    progress: CallProgress | None = Field(description="For editors, until two days after date.")


class RosterStatus(StrEnum):
    """In roster order."""

    UNCONFIRMED = "unconfirmed"
    CANCELLED = "cancelled"
    CONFIRMED = "confirmed"


class RosterMember(Schema):
    id: UUID = Field(description="The user's id.")
    display_name: str
    photo_url: str | None
    role_label: str
    phone: str | None
    status: RosterStatus
    slot: CallSlot = Field(description="The live call, or the one that was cancelled.")
    is_unsent: bool
    is_reachable_by_mail: bool


class CallRoster(Schema):
    day: CallDay
    members: list[RosterMember]


class CallDelivery(Schema):
    recipient_count: int
    unreachable_count: int = Field(description="The recipients whom mail cannot reach.")
