"""The text of the public page behind a shared listing. It names no person."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.i18n import Language, LocalizedText, localize_date_range
from crewlight.core.links import build_listing_path
from crewlight.listings.predicates import has_public_listing
from crewlight.matching.alerts import describe_day_rate
from crewlight.positions.errors import PositionNotOpenError
from crewlight.positions.models import Position
from crewlight.positions.predicates import is_listed
from crewlight.shoots.models import Shoot

INVITATION = LocalizedText(
    en="Read the full listing and apply in the app.",
    fr="Lisez l’annonce et postulez dans l’app.",
)


@dataclass(frozen=True)
class ListingPreview:
    overline: str
    title: str
    paragraphs: list[str]
    app_path: str


async def find_listing_preview(
    session: AsyncSession, path_segment: str, language: Language
) -> ListingPreview | None:
    """Return None unless `path_segment`, which a messenger may have cut, is a public listing."""
    try:
        position_id = UUID(path_segment)
    except ValueError:
        return None
    result = await session.execute(
        select(Position, Shoot, is_listed())
        .join_from(Position, Shoot)
        .where(Position.id == position_id, has_public_listing())
    )
    row = result.one_or_none()
    if row is None:
        return None
    position, shoot, is_listed_now = row
    dates = localize_date_range(shoot.start_date, shoot.end_date).translate(language)
    return ListingPreview(
        overline=shoot.title,
        title=position.title,
        paragraphs=[
            f"{shoot.location_city} · {dates}",
            describe_day_rate(position).translate(language),
            (INVITATION if is_listed_now else PositionNotOpenError.message).translate(language),
        ],
        app_path=build_listing_path(position.id),
    )
