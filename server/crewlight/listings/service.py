from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import RowMapping, Text, bindparam, cast, delete, exists, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.catalog.service import CURRENCIES, TRADES
from crewlight.core.search import build_search_text, convert_to_vector, normalize_search_text
from crewlight.listings.models import Listing
from crewlight.positions.models import Position
from crewlight.positions.predicates import is_listed
from crewlight.shoots.models import Shoot

# Transliteration can multiply the length of a text, and a sort key must fit in a cursor.
MAX_SORT_KEY_LENGTH = 100

SOURCE_COLUMNS = (
    Position.id.label("position_id"),
    Position.title,
    Position.description,
    Position.trade,
    Position.kind,
    Position.day_rate,
    Position.currency,
    Position.listed_at,
    Position.shoot_id,
    Shoot.owner_id,
    Shoot.title.label("shoot_title"),
    Shoot.genre,
    Shoot.cover_file_id,
    Shoot.start_date,
    Shoot.end_date,
    Shoot.location_city,
    Shoot.region,
)
SOURCE_HASH = func.md5(cast(func.row(*SOURCE_COLUMNS), Text))
INSERT_LISTING = (
    insert(Listing)
    .values(search_vector=convert_to_vector(bindparam("search_text")))
    .execution_options(render_nulls=True)
)


def build_sort_key(text: str) -> str:
    return normalize_search_text(text)[:MAX_SORT_KEY_LENGTH]


def _get_rate_group(day_rate: Decimal | None, currency: str) -> int:
    """Rank paid positions by currency, then unpaid ones, then those without a rate."""
    if day_rate is None:
        return len(CURRENCIES) + 1
    return CURRENCIES.index(currency) if day_rate > 0 else len(CURRENCIES)


def _build_listing_values(source: RowMapping) -> dict[str, object]:
    values = dict(source)
    description = values.pop("description")
    trade = TRADES[source["trade"]]
    shoot_title, city = source["shoot_title"], source["location_city"]
    return values | {
        "trade_sort_key_en": build_sort_key(trade.label.en),
        "trade_sort_key_fr": build_sort_key(trade.label.fr),
        "city_sort_key": build_sort_key(city),
        "shoot_title_sort_key": build_sort_key(shoot_title),
        "rate_group": _get_rate_group(source["day_rate"], source["currency"]),
        "negated_day_rate": -(source["day_rate"] or 0),
        "search_text": build_search_text(
            source["title"], description, shoot_title, city, trade.search_text
        ),
    }


async def refresh_listings(session: AsyncSession, shoot_ids: Sequence[UUID]) -> None:
    """Make the listings of `shoot_ids` equal their listed positions, writing only what changed."""
    listed_positions = (
        select(*SOURCE_COLUMNS, SOURCE_HASH.label("source_hash"))
        .join_from(Position, Shoot)
        .where(Shoot.id.in_(shoot_ids), is_listed())
    )
    is_same_position = Listing.position_id == Position.id
    is_current = listed_positions.where(is_same_position, Listing.source_hash == SOURCE_HASH)
    await session.execute(
        delete(Listing).where(Listing.shoot_id.in_(shoot_ids), ~is_current.exists())
    )
    missing_positions = await session.execute(
        listed_positions.where(~exists().where(is_same_position))
    )
    if rows := [_build_listing_values(source) for source in missing_positions.mappings()]:
        await session.execute(INSERT_LISTING, rows)
