import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.models import Base, CreationTime, PrimaryKey

INITIAL_VERSION = 1


class ScheduleEntry(Base):
    __tablename__ = "schedule_entries"
    __table_args__ = (
        CheckConstraint("call_time IS NOT NULL OR NOT (is_call OR is_next_day)", name="call_time"),
        Index(None, "shoot_id", "date"),
    )

    id: Mapped[PrimaryKey]
    shoot_id: Mapped[UUID] = mapped_column(ForeignKey("shoots.id", ondelete="CASCADE"))
    # date and call_time are wall-clock values in the shoot's time zone.
    date: Mapped[datetime.date]
    call_time: Mapped[datetime.time | None]
    # True if call_time is after midnight, on the calendar day that follows date.
    is_next_day: Mapped[bool]
    location: Mapped[str | None]
    note: Mapped[str | None]
    is_call: Mapped[bool]
    # Stored rather than derived, because an entry also has no members once they have all left.
    is_for_everyone: Mapped[bool]
    version: Mapped[int] = mapped_column(default=INITIAL_VERSION)
    created_at: Mapped[CreationTime]


class ScheduleEntryMember(Base):
    __tablename__ = "schedule_entry_members"

    entry_id: Mapped[UUID] = mapped_column(
        ForeignKey("schedule_entries.id", ondelete="CASCADE"), primary_key=True
    )
    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True, index=True
    )
