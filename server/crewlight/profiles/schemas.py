from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from crewlight.catalog.schemas import Genre, RegionId, TradeId
from crewlight.core.i18n import Language
from crewlight.core.idempotency import IdempotentCreate
from crewlight.core.pagination import PageParams
from crewlight.core.schemas import BLANK_AS_NONE, MAX_YEAR, MIN_YEAR, SINGLE_LINE, Schema
from crewlight.cv.schemas import CvEntryDetail
from crewlight.files.schemas import build_file_url
from crewlight.files.store import FileVariant
from crewlight.profiles.models import GalleryPhoto
from crewlight.users.schemas import UserSummary
from crewlight.users.video_links import VideoLink

MAX_PHOTOS_PER_USER = 30
MAX_PROJECTS_PER_USER = 200

Caption = Annotated[str | None, Field(max_length=140), SINGLE_LINE, BLANK_AS_NONE]
SortIndex = Annotated[int, Field(ge=0, le=MAX_PHOTOS_PER_USER - 1)]
ProjectTitle = Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]
ProjectRole = Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE]
ProjectYear = Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)]


class GalleryPhotoCreate(IdempotentCreate):
    file_id: UUID
    caption: Caption = None


class GalleryPhotoUpdate(Schema):
    caption: Caption = None
    sort_index: SortIndex | MISSING = MISSING


class GalleryPhotoDetail(Schema):
    id: UUID
    url: str
    thumbnail_url: str
    caption: str | None
    sort_index: int


class ManualProjectCreate(IdempotentCreate):
    title: ProjectTitle
    year: ProjectYear
    role: ProjectRole
    genre: Genre


class ManualProjectUpdate(Schema):
    title: ProjectTitle | MISSING = MISSING
    year: ProjectYear | MISSING = MISSING
    role: ProjectRole | MISSING = MISSING
    genre: Genre | MISSING = MISSING


class ManualProjectDetail(Schema):
    id: UUID
    title: str
    year: int
    role: str
    genre: Genre


class Profile(UserSummary):
    """What any signed-in user may see. It never holds contact details."""

    bio: str | None
    demo_reel_url: str | None
    demo_reel: VideoLink | None
    follower_count: int
    following_count: int
    is_followed: bool = Field(description="Whether the viewer follows this user.")
    has_worked_with: bool = Field(description="Whether this user wrapped a shoot with the viewer.")
    cv_entries: list[CvEntryDetail]
    manual_projects: list[ManualProjectDetail]
    photos: list[GalleryPhotoDetail] = Field(max_length=MAX_PHOTOS_PER_USER)


class OwnProfile(Profile):
    email: str
    is_email_verified: bool
    phone: str | None
    formatted_phone: str | None
    language: Language


class NetworkScope(StrEnum):
    EVERYONE = "everyone"
    FOLLOWING = "following"
    WORKED_WITH = "worked_with"


class UserSearchParams(PageParams):
    q: str = Field(default="", max_length=200)
    trade: list[TradeId] = Field(default=[], max_length=100)
    region: list[RegionId] = Field(default=[], max_length=100)
    scope: NetworkScope = NetworkScope.EVERYONE


class NetworkUser(UserSummary):
    """A user in search results and follow lists."""

    bio: str | None
    cv_item_count: int = Field(description="Visible CV entries plus manual projects.")
    gallery_thumbnail_urls: list[str] = Field(description="The first photos of the gallery.")
    is_followed: bool
    has_worked_with: bool


def build_photo_detail(photo: GalleryPhoto) -> GalleryPhotoDetail:
    return GalleryPhotoDetail(
        id=photo.id,
        url=build_file_url(photo.file_id, FileVariant.PREVIEW),
        thumbnail_url=build_file_url(photo.file_id, FileVariant.THUMBNAIL),
        caption=photo.caption,
        sort_index=photo.sort_index,
    )
