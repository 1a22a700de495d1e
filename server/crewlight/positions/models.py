from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from crewlight.core.models import Base, CreationTime, PrimaryKey


class PositionKind(StrEnum):
    JOB = "job"
    CASTING = "casting"


class PositionStatus(StrEnum):
    OPEN = "open"
    FILLED = "filled"
    CLOSED = "closed"


class Position(Base):
    __tablename__ = "positions"
    __table_args__ = (
        CheckConstraint("filled_count BETWEEN 0 AND headcount", name="filled_count_range"),
        CheckConstraint("day_rate >= 0", name="day_rate_range"),
    )

    id: Mapped[PrimaryKey]
    shoot_id: Mapped[UUID] = mapped_column(ForeignKey("shoots.id", ondelete="CASCADE"), index=True)
    trade: Mapped[str]
    title: Mapped[str]
    kind: Mapped[PositionKind]
    description: Mapped[str]
    day_rate: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    currency: Mapped[str]
    available_from: Mapped[date]
    headcount: Mapped[int]
    filled_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[PositionStatus] = mapped_column(default=PositionStatus.OPEN)
    # When the position first appeared in Listings.
    listed_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
