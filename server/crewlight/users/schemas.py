from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from crewlight.catalog.schemas import RegionId, TradeId
from crewlight.core.schemas import BLANK_AS_NONE, MULTILINE, SINGLE_LINE, Schema
from crewlight.files.schemas import build_thumbnail_url
from crewlight.users.models import User

DisplayName = Annotated[str, Field(min_length=2, max_length=60), SINGLE_LINE]
Trades = Annotated[
    list[TradeId],
    Field(min_length=1, max_length=5),
    AfterValidator(lambda trades: list(dict.fromkeys(trades))),
]
City = Annotated[str | None, Field(max_length=80), SINGLE_LINE, BLANK_AS_NONE]
HomeRegion = Annotated[RegionId | None, BLANK_AS_NONE]
Bio = Annotated[str | None, Field(max_length=500), MULTILINE, BLANK_AS_NONE]
PhoneInput = Annotated[str | None, Field(max_length=40), SINGLE_LINE, BLANK_AS_NONE]
VideoLinkInput = Annotated[str | None, Field(max_length=1000), SINGLE_LINE, BLANK_AS_NONE]


class ProfileSetup(Schema):
    display_name: DisplayName
    trades: Trades
    city: City = None
    region: HomeRegion = None
    bio: Bio = None
    phone: PhoneInput = None


class ProfileUpdate(Schema):
    display_name: DisplayName | MISSING = MISSING
    trades: Trades | MISSING = MISSING
    city: City = None
    region: HomeRegion = None
    bio: Bio = None
    phone: PhoneInput = None
    photo_file_id: UUID | None = None
    demo_reel_url: VideoLinkInput = None


class UserSummary(Schema):
    """The public view of a user. It never holds contact details."""

    id: UUID
    display_name: str
    photo_url: str | None
    trades: list[str]
    city: str | None
    region: str | None


def build_user_summary(user: User) -> UserSummary:
    return UserSummary(
        id=user.id,
        display_name=user.display_name,
        photo_url=build_thumbnail_url(user.photo_file_id),
        trades=user.trades,
        city=user.city,
        region=user.region,
    )
