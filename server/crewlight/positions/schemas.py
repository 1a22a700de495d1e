from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from crewlight.catalog.schemas import CurrencyCode, TradeId
from crewlight.core.idempotency import IdempotentCreate
from crewlight.core.schemas import MULTILINE, SINGLE_LINE, CalendarDate, Schema
from crewlight.positions.models import PositionKind, PositionStatus

Title = Annotated[str, Field(min_length=2, max_length=80), SINGLE_LINE]
Description = Annotated[str, Field(max_length=2000), MULTILINE]
Headcount = Annotated[int, Field(ge=1, le=50)]
DayRateInput = Annotated[
    str | None,
    Field(
        max_length=40,
        coerce_numbers_to_str=True,
        description='An amount as typed, such as "1 200,50". Blank means "Rate on request".',
    ),
    SINGLE_LINE,
]


class PositionCreate(IdempotentCreate):
    shoot_id: UUID
    trade: TradeId
    title: Title
    kind: PositionKind = PositionKind.JOB
    description: Description = ""
    day_rate: DayRateInput = None
    currency: CurrencyCode | None = Field(default=None, description="Defaults to the region's.")
    available_from: CalendarDate | None = Field(
        default=None, description="Defaults to the shoot's start date."
    )
    headcount: Headcount = 1


class PositionUpdate(Schema):
    trade: TradeId | MISSING = MISSING
    title: Title | MISSING = MISSING
    kind: PositionKind | MISSING = MISSING
    description: Description | MISSING = MISSING
    day_rate: DayRateInput = None
    currency: CurrencyCode | MISSING = MISSING
    available_from: CalendarDate | MISSING = MISSING
    headcount: Headcount | MISSING = MISSING


class PositionSummary(Schema):
    """The fields of a position that other resources embed."""

    id: UUID
    shoot_id: UUID
    trade: str
    title: str
    kind: PositionKind
    day_rate: Decimal | None
    currency: str
    status: PositionStatus


class ShootPosition(PositionSummary):
    description: str
    available_from: date
    headcount: int
    filled_count: int
    pending_application_count: int = Field(description="Zero unless the viewer owns the shoot.")
    created_at: datetime
