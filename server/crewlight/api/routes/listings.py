from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlight.api.dependencies import CurrentUserId, DatabaseSession, RequestLanguage
from crewlight.core.pagination import Page
from crewlight.listings import queries, search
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
