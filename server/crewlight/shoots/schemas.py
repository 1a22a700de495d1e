from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import MISSING, Field

from crewlight.catalog.schemas import Genre, RegionId, require_option
from crewlight.core.idempotency import IdempotentCreate
from crewlight.core.pagination import PageParams
from crewlight.core.schemas import BLANK_AS_NONE, MULTILINE, SINGLE_LINE, CalendarDate, Schema
from crewlight.files.schemas import build_image_url, build_thumbnail_url
from crewlight.shoots.models import Shoot, ShootStatus, Visibility
from crewlight.users.schemas import UserSummary

Title = Annotated[str, Field(min_length=2, max_length=80), SINGLE_LINE]
Description = Annotated[str, Field(max_length=3000), MULTILINE]
LocationCity = Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]
TimeZone = Annotated[str, require_option(available_timezones())]
SafetyNote = Annotated[str | None, Field(max_length=1000), MULTILINE, BLANK_AS_NONE]
NearestHospital = Annotated[str | None, Field(max_length=200), SINGLE_LINE, BLANK_AS_NONE]


class ViewerRole(StrEnum):
    OWNER = "owner"
    EDITOR = "editor"
    MEMBER = "member"
    VISITOR = "visitor"


class ShootCreate(IdempotentCreate):
    title: Title
    genre: Genre
    description: Description = ""
    cover_file_id: UUID | None = None
    start_date: CalendarDate
    end_date: CalendarDate
    location_city: LocationCity
    region: RegionId
    time_zone: TimeZone = Field(default="UTC", description="Used if the region has no time zone.")
    visibility: Visibility = Visibility.PUBLIC
    safety_note: SafetyNote = None
    nearest_hospital: NearestHospital = None


class ShootUpdate(Schema):
    title: Title | MISSING = MISSING
    genre: Genre | MISSING = MISSING
    description: Description | MISSING = MISSING
    cover_file_id: UUID | None = None
    start_date: CalendarDate | MISSING = MISSING
    end_date: CalendarDate | MISSING = MISSING
    location_city: LocationCity | MISSING = MISSING
    region: RegionId | MISSING = MISSING
    time_zone: TimeZone | MISSING = MISSING
    visibility: Visibility | MISSING = MISSING
    safety_note: SafetyNote = None
    nearest_hospital: NearestHospital = None


class MyShootsParams(PageParams):
    min_end_date: CalendarDate | None = None


class ShootSummary(Schema):
    """The fields of a shoot that other resources embed."""

    id: UUID
    title: str
    genre: Genre
    cover_url: str | None
    cover_thumbnail_url: str | None
    start_date: date
    end_date: date
    location_city: str
    region: str
    time_zone: str
    status: ShootStatus


class MyShoot(ShootSummary):
    viewer_role: ViewerRole
    role_label: str


class ShootDetail(ShootSummary):
    owner_id: UUID | None
    owner: UserSummary | None
    description: str
    cover_file_id: UUID | None
    visibility: Visibility
    default_currency: str
    has_ended: bool
    member_count: int
    viewer_role: ViewerRole
    safety_note: str | None = Field(description="Null for a visitor.")
    nearest_hospital: str | None = Field(description="Null for a visitor.")
    created_at: datetime


def build_shoot_summary(shoot: Shoot) -> ShootSummary:
    return ShootSummary(
        id=shoot.id,
        title=shoot.title,
        genre=shoot.genre,
        cover_url=build_image_url(shoot.cover_file_id),
        cover_thumbnail_url=build_thumbnail_url(shoot.cover_file_id),
        start_date=shoot.start_date,
        end_date=shoot.end_date,
        location_city=shoot.location_city,
        region=shoot.region,
        time_zone=shoot.time_zone,
        status=shoot.status,
    )
