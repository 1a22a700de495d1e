import datetime
from uuid import UUID

from sqlalchemy import Boolean, ForeignKey, Text, Time
from sqlalchemy.orm import Composite, Mapped, composite, mapped_column

from crewlight.calls.slots import CallSlot
from crewlight.core.models import Base
from crewlight.core.tokens import generate_random_token


def _map_slot(prefix: str) -> Composite[CallSlot | None]:
    return composite(
        mapped_column(f"{prefix}_call_time", Time, nullable=True),
        mapped_column(f"{prefix}_is_next_day", Boolean, nullable=True),
        mapped_column(f"{prefix}_location", Text, nullable=True),
    )


class CallRecord(Base):
    """What a member was sent and has confirmed for one day. The call itself is in the schedule."""

    __tablename__ = "call_records"

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    # Authorizes the mailed confirmation link.
    token: Mapped[str] = mapped_column(unique=True, default=generate_random_token)
    # None before the first send, and after a cancellation was sent.
    sent_slot: Mapped[CallSlot | None] = _map_slot("sent")
    # The value that sent_slot replaced.
    replaced_slot: Mapped[CallSlot | None] = _map_slot("replaced")
    confirmed_slot: Mapped[CallSlot | None] = _map_slot("confirmed")
    sent_at: Mapped[datetime.datetime | None]
    reminded_at: Mapped[datetime.datetime | None]
