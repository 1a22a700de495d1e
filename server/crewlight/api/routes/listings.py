from dataclasses import asdict
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.responses import HTMLResponse

from crewlight.api.dependencies import CurrentUserId, DatabaseSession, RequestLanguage
from crewlight.api.pages import PageContent, render_page
from crewlight.core.pagination import Page
from crewlight.listings import queries, search, sharing
from crewlight.listings.errors import ListingNotFoundError
from crewlight.listings.schemas import ListingDetail, ListingsParams, ListingSummary

router = APIRouter(tags=["listings"])


@router.get("/listings")
async def search_listings(
    params: Annotated[ListingsParams, Query()],
    session: DatabaseSession,
    user_id: CurrentUserId,
    language: RequestLanguage,
) -> Page[ListingSummary]:
    return await search.search_listings(session, user_id, params, language)


@router.get("/listings/{position_id}")
async def get_listing(
    position_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> ListingDetail:
    return await queries.get_listing_detail(session, position_id, user_id)


@router.get("/listing/{position_id}", include_in_schema=False)
async def show_listing_page(
    position_id: str, request: Request, session: DatabaseSession, language: RequestLanguage
) -> HTMLResponse:
    preview = await sharing.find_listing_preview(session, position_id, language)
    if preview is None:
        page = PageContent(title=ListingNotFoundError.message.translate(language))
        return render_page(request, language, page, ListingNotFoundError.status_code)
    return render_page(request, language, PageContent(**asdict(preview)))
