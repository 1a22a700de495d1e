from collections.abc import Sequence
from functools import lru_cache
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    exists,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.applications.models import Application
from crewlight.catalog.service import TRADES
from crewlight.core.i18n import Language
from crewlight.core.pagination import Page, PageQuery
from crewlight.core.search import build_prefix_query, match_prefix_query
from crewlight.files.schemas import build_thumbnail_url
from crewlight.listings.models import Listing
from crewlight.listings.schemas import ListingSort, ListingsParams, ListingSummary
from crewlight.listings.service import build_sort_key
from crewlight.matching.models import MatchPrefs
from crewlight.matching.service import get_match_prefs
from crewlight.moderation.predicates import has_no_block

TRADE_SORT_KEYS = {Language.EN: Listing.trade_sort_key_en, Language.FR: Listing.trade_sort_key_fr}

TextArray = SQLColumnExpression[Sequence[str]]


def _bind_array(name: str) -> TextArray:
    return bindparam(name, type_=ARRAY(Text))


def _match_prefs(trades: TextArray, regions: TextArray, genres: TextArray) -> ColumnElement[bool]:
    return and_(
        Listing.trade == any_(trades),
        Listing.region == any_(regions),
        (func.cardinality(genres) == 0) | (Listing.genre == any_(genres)),
    )


VIEWER_ID = bindparam("viewer_id", type_=Uuid)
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
    select(Application.status)
    .where(Application.position_id == Listing.position_id, Application.applicant_id == VIEWER_ID)
    .label("application_status"),
    exists()
    .where(MatchPrefs.user_id == VIEWER_ID)
    .where(_match_prefs(MatchPrefs.trades, MatchPrefs.regions, MatchPrefs.genres))
    .label("is_match"),
)
SUMMARY_FIELD_NAMES = [column.key for column in SUMMARY_COLUMNS]

# A filter applies when the bind value of its name is set.
FILTERS = {
    "q": match_prefix_query(Listing.search_vector, bindparam("q", type_=Text)),
    "trade": Listing.trade.in_(bindparam("trade")),
    "region": Listing.region.in_(bindparam("region")),
    "genre": Listing.genre.in_(bindparam("genre")),
    "kind": Listing.kind.in_(bindparam("kind")),
    "date_from": Listing.end_date >= bindparam("date_from"),
    "date_to": Listing.start_date <= bindparam("date_to"),
    "paid_only": Listing.day_rate > 0,
    "matches_only": _match_prefs(*map(_bind_array, ("trades", "regions", "genres"))),
    **{key.name: key.in_(bindparam(key.name)) for key in TRADE_SORT_KEYS.values()},
}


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


# Building a statement costs more CPU time than running it.
@lru_cache(maxsize=256)
def _build_query(
    filter_names: tuple[str, ...], sort: ListingSort, language: Language
) -> PageQuery[UUID | None, *tuple[object, ...]]:
    statement = select(Listing.cover_file_id, *SUMMARY_COLUMNS).where(
        Listing.owner_id != VIEWER_ID,
        has_no_block(VIEWER_ID, Listing.owner_id),
        *(FILTERS[name] for name in filter_names),
    )
    sort_columns = [*_get_sort_columns(sort, language), Listing.position_id]
    return PageQuery(statement, sort_columns, is_descending=sort is ListingSort.NEWEST)


def _build_summary(cover_file_id: UUID | None, *values: object) -> ListingSummary:
    fields = dict(zip(SUMMARY_FIELD_NAMES, values, strict=True))
    fields["cover_thumbnail_url"] = build_thumbnail_url(cover_file_id)
    return ListingSummary.model_validate(fields)


async def search_listings(
    session: AsyncSession, user_id: UUID, params: ListingsParams, language: Language
) -> Page[ListingSummary]:
    bind_values = params.model_dump() | {"viewer_id": user_id, "q": build_prefix_query(params.q)}
    trades = params.trade
    if params.matches_only:
        # The planner can estimate the selectivity of values, but not that of a subquery.
        prefs = await get_match_prefs(session, user_id)
        bind_values |= prefs.model_dump(mode="json")
        trades = trades or prefs.trades
    if trades and params.sort is ListingSort.TRADE:
        # Redundant, but it lets the scan of the sort index skip every other trade.
        labels = [TRADES[trade].label.translate(language) for trade in trades]
        bind_values[TRADE_SORT_KEYS[language].name] = [build_sort_key(label) for label in labels]
    filter_names = tuple(name for name in FILTERS if bind_values.get(name))
    query = _build_query(filter_names, params.sort, language)
    return await query.fetch_page(session, params, _build_summary, bind_values)
