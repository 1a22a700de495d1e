from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from crewlight.applications.models import ApplicationStatus
from crewlight.catalog.schemas import Genre, RegionId, TradeId
from crewlight.catalog.service import REGIONS, TRADES
from crewlight.core.pagination import PageParams
from crewlight.core.schemas import CalendarDate, Schema
from crewlight.positions.models import PositionKind
from crewlight.shoots.errors import DateOrderError
from crewlight.users.schemas import UserSummary


class ListingSort(StrEnum):
    NEWEST = "newest"
    START_DATE = "start_date"
    DAY_RATE = "day_rate"
    TRADE = "trade"
    CITY = "city"
    SHOOT_TITLE = "shoot_title"


class ListingsParams(PageParams):
    """Values combine with OR inside a filter, and with AND between filters."""

    q: str = Field(default="", max_length=200)
    trade: list[TradeId] = Field(default=[], max_length=len(TRADES))
    region: list[RegionId] = Field(default=[], max_length=len(REGIONS))
    genre: list[Genre] = Field(default=[], max_length=len(Genre))
    kind: list[PositionKind] = Field(default=[], max_length=len(PositionKind))
    date_from: CalendarDate | None = Field(default=None, description="Earliest end of the shoot.")
    date_to: CalendarDate | None = Field(default=None, description="Latest start of the shoot.")
    paid_only: bool = Field(default=False, description="Requires a stated day rate above zero.")
    matches_only: bool = Field(default=False, description="Applies the viewer's match preferences.")
    sort: ListingSort = ListingSort.NEWEST

    @field_validator("date_to")
    @classmethod
    def validate_date_order(cls, date_to: date | None, info: ValidationInfo) -> date | None:
        date_from = info.data.get("date_from")
        if date_from and date_to and date_to < date_from:
            raise DateOrderError
        return date_to


class ListingBase(Schema):
    id: UUID = Field(description="The id of the position.")
    title: str
    trade: str
    kind: PositionKind
    day_rate: Decimal | None
    currency: str
    shoot_id: UUID
    shoot_title: str
    genre: Genre
    cover_thumbnail_url: str | None
    start_date: date
    end_date: date
    location_city: str
    region: str
    application_status: ApplicationStatus | None = Field(
        description="Null unless the viewer has applied."
    )


class ListingSummary(ListingBase):
    is_match: bool = Field(description="Whether it fits the viewer's match preferences.")


class ListingOwner(UserSummary):
    wrapped_shoot_count: int


class ListingDetail(ListingBase):
    description: str
    available_from: date
    headcount: int
    filled_count: int
    listed_at: datetime | None = Field(description="Null if it has never been listed.")
    is_listed: bool = Field(description="Whether it takes applications now.")
    is_owner: bool
    can_view_shoot: bool
    shoot_description: str = Field(description="Empty unless can_view_shoot.")
    cover_url: str | None
    owner: ListingOwner | None = Field(description="Null once the owner's account is deleted.")
    overlapping_shoot_title: str | None = Field(
        description="Another shoot of the viewer on the same dates."
    )
    share_url: str
