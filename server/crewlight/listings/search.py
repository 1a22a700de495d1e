from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.applications.models import Application
from crewlight.catalog.service import TRADES
from crewlight.core.i18n import Language
from crewlight.core.pagination import Page, fetch_page
from crewlight.core.search import match_search_query
from crewlight.files.schemas import build_thumbnail_url
from crewlight.listings.models import Listing
from crewlight.listings.schemas import ListingsParams, ListingSort, ListingSummary
from crewlight.listings.service import build_sort_key
from crewlight.matching.schemas import MatchPreferences
from crewlight.matching.service import get_match_prefs
from crewlight.moderation.predicates import has_no_block

SUMMARY_COLUMNS = (
    Listing.position_id.label("id"),
    Listing.title,
    Listing.trade,
    Listing.kind,
    Listing.day_rate,
    Listing.currency,
    Listing.shoot_id,
    Listing.shoot_title,
    Listing.genre,
    Listing.start_date,
    Listing.end_date,
    Listing.location_city,
    Listing.region,
)
TRADE_SORT_KEYS = {Language.EN: Listing.trade_sort_key_en, Language.FR: Listing.trade_sort_key_fr}


def _match_prefs(prefs: MatchPreferences) -> ColumnElement[bool]:
    return and_(
        Listing.trade.in_(prefs.trades),
        Listing.region.in_(prefs.regions),
        Listing.genre.in_(prefs.genres) if prefs.genres else true(),
    )


def _build_filters(params: ListingsParams, language: Language) -> Iterator[ColumnElement[bool]]:
    yield match_search_query(Listing.search_vector, params.q)
    if params.trade:
        yield Listing.trade.in_(params.trade)
    if params.trade and params.sort is ListingSort.TRADE:
        # Redundant, but it lets the scan of the sort index skip every other trade.
        labels = [TRADES[trade].label.translate(language) for trade in params.trade]
        yield TRADE_SORT_KEYS[language].in_([build_sort_key(label) for label in labels])
    if params.region:
        yield Listing.region.in_(params.region)
    if params.genre:
        yield Listing.genre.in_(params.genre)
    if params.kind:
        yield Listing.kind.in_(params.kind)
    if params.date_from:
        yield Listing.end_date >= params.date_from
    if params.date_to:
        yield Listing.start_date <= params.date_to
    if params.paid_only:
        yield Listing.day_rate > 0


def _get_sort_columns(sort: ListingSort, language: Language) -> list[SQLColumnExpression[object]]:
    """Return the leading columns of the index that serves `sort`."""
    match sort:
        case ListingSort.NEWEST:
            return [Listing.listed_at]
        case ListingSort.START_DATE:
            return [Listing.start_date]
        case ListingSort.TRADE:
            return [TRADE_SORT_KEYS[language], Listing.start_date]
        case ListingSort.CITY:
            return [Listing.city_sort_key, Listing.start_date]
        case ListingSort.SHOOT_TITLE:
            return [Listing.shoot_title_sort_key, Listing.start_date]
        case ListingSort.DAY_RATE:
            return [Listing.rate_group, Listing.negated_day_rate]


async def search_listings(
    session: AsyncSession, user_id: UUID, params: ListingsParams, language: Language
) -> Page[ListingSummary]:
    is_match = _match_prefs(await get_match_prefs(session, user_id))
    application_status = select(Application.status).where(
        Application.position_id == Listing.position_id, Application.applicant_id == user_id
    )
    columns = (
        *SUMMARY_COLUMNS,
        is_match.label("is_match"),
        application_status.label("application_status"),
    )
    statement = select(Listing.cover_file_id, *columns).where(
        Listing.owner_id != user_id,
        has_no_block(user_id, Listing.owner_id),
        is_match if params.matches_only else true(),
        *_build_filters(params, language),
    )
    field_names = [column.key for column in columns]

    def build_item(cover_file_id: UUID | None, *values: object) -> ListingSummary:
        fields = dict(zip(field_names, values, strict=True))
        fields["cover_thumbnail_url"] = build_thumbnail_url(cover_file_id)
        return ListingSummary.model_validate(fields)

    return await fetch_page(
        session,
        statement,
        params,
        sort_columns=[*_get_sort_columns(params.sort, language), Listing.position_id],
        build_item=build_item,
        is_descending=params.sort is ListingSort.NEWEST,
    )
