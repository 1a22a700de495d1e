"""The public page behind a shared listing. It names no person."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from crewlight.api.dependencies import DatabaseSession, RequestLanguage
from crewlight.api.pages import PageContent, render_page
from crewlight.core.i18n import LocalizedText, localize_date_range
from crewlight.core.links import LISTINGS_PATH, build_listing_path
from crewlight.listings import queries
from crewlight.listings.errors import ListingNotFoundError
from crewlight.positions.descriptions import describe_day_rate
from crewlight.positions.errors import PositionNotOpenError

router = APIRouter(include_in_schema=False)

APPLY_HINT = LocalizedText(
    en="Read the full listing and apply in the app.",
    fr="Lisez l’annonce et postulez dans l’app.",
)
BROWSE_HINT = LocalizedText(
    en="Other jobs and castings are in the app.",
    fr="D’autres emplois et castings vous attendent dans l’app.",
)


@router.get("/listing/{position_id}")
async def show_listing_page(
    position_id: str, request: Request, session: DatabaseSession, language: RequestLanguage
) -> HTMLResponse:
    listing = await queries.find_public_listing(session, position_id)
    if listing is None:
        page = PageContent(
            title=ListingNotFoundError.message.translate(language),
            paragraphs=[BROWSE_HINT.translate(language)],
            app_path=LISTINGS_PATH,
        )
        return render_page(request, language, page, ListingNotFoundError.status_code)
    position, shoot, is_listed = listing
    dates = localize_date_range(shoot.start_date, shoot.end_date).translate(language)
    page = PageContent(
        overline=shoot.title,
        title=position.title,
        paragraphs=[
            f"{shoot.location_city} · {dates}",
            describe_day_rate(position).translate(language),
            (APPLY_HINT if is_listed else PositionNotOpenError.message).translate(language),
        ],
        app_path=build_listing_path(position.id),
    )
    return render_page(request, language, page)
