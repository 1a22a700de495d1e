from decimal import Decimal

import pytest

from crewlight.listings.schemas import ListingSort
from tests.support.listings import create_listing, search_listings, search_titles
from tests.support.positions import create_position, insert_positions
from tests.support.shoots import create_draft


@pytest.fixture
async def tied_position_ids(app, owner):
    """25 positions that tie in every sort, because one publication lists them all."""
    draft = await create_draft(owner)
    position_ids = await insert_positions(app, draft, 25, day_rate=Decimal("350.50"))
    await owner.post(f"/shoots/{draft['id']}/publish")
    return position_ids


async def fetch_all_pages(user, **params):
    listings = []
    while True:
        page = (await user.get("/listings", params=params)).raise_for_status().json()
        listings += page["items"]
        if page["next_cursor"] is None:
            return listings
        params["cursor"] = page["next_cursor"]


async def fetch_sorted_titles(user, sort):
    """Fetch one listing a page, so that every sort key passes through a cursor."""
    return [listing["title"] for listing in await fetch_all_pages(user, sort=sort, limit=1)]


@pytest.mark.parametrize("sort", [sort.value for sort in ListingSort])
async def test_simultaneous_positions_appear_once_across_pages(user, tied_position_ids, sort):
    listings = await fetch_all_pages(user, sort=sort, limit=7)

    assert sorted(listing["id"] for listing in listings) == sorted(tied_position_ids)


async def test_statement_count_is_independent_of_page_size(user, tied_position_ids, sql_statements):
    sql_statements.clear()
    await search_listings(user, limit=1)
    expected_count = len(sql_statements)
    sql_statements.clear()

    await search_listings(user, limit=25)

    assert len(sql_statements) == expected_count


async def test_default_sort_is_by_time_first_listed(owner, user):
    draft = await create_draft(owner)
    await create_position(owner, draft, title="Created first")
    await create_listing(owner, "Listed first")
    await owner.post(f"/shoots/{draft['id']}/publish")

    assert await search_titles(user) == ["Created first", "Listed first"]


async def test_start_date_sort_puts_soonest_first(owner, user):
    for day in ["2090-03-02", "2090-03-01", "2090-03-03"]:
        await create_listing(owner, day, {"start_date": day, "end_date": "2090-04-01"})

    titles = await fetch_sorted_titles(user, "start_date")

    assert titles == ["2090-03-01", "2090-03-02", "2090-03-03"]


@pytest.mark.parametrize(("sort", "field"), [("city", "location_city"), ("shoot_title", "title")])
async def test_text_sort_ignores_case_and_accents(owner, user, sort, field):
    for text in ["Évreux", "Figeac", "arles", "Brest"]:
        await create_listing(owner, text, {field: text})

    assert await fetch_sorted_titles(user, sort) == ["arles", "Brest", "Évreux", "Figeac"]


async def test_title_with_long_transliteration_fits_in_cursor(owner, user):
    for _ in range(2):
        await create_listing(owner, shoot_values={"title": "\ufdfa" * 80})

    assert await fetch_sorted_titles(user, "shoot_title") == ["Gaffer", "Gaffer"]


@pytest.mark.parametrize(
    ("language", "expected_titles"),
    [
        ("en", ["director", "electrician", "gaffer"]),
        # Chef électricien, Électricien, Réalisateur.
        ("fr", ["gaffer", "electrician", "director"]),
    ],
)
async def test_trade_sort_follows_labels_of_reader(owner, user, language, expected_titles):
    for trade in ["electrician", "gaffer", "director"]:
        await create_listing(owner, trade, trade=trade)
    user.headers["Accept-Language"] = language

    assert await fetch_sorted_titles(user, "trade") == expected_titles


async def test_trade_sort_combines_with_trade_filter(owner, user):
    for trade in ["electrician", "gaffer", "director"]:
        await create_listing(owner, trade, trade=trade)
    user.headers["Accept-Language"] = "fr"

    titles = await search_titles(user, sort="trade", trade=["director", "electrician"])

    assert titles == ["electrician", "director"]


async def test_rate_sort_orders_currencies_then_unpaid_then_blank(owner, user):
    await create_listing(owner, "Blank")
    await create_listing(owner, "EUR 90", day_rate="90")
    await create_listing(owner, "GBP 900", day_rate="900", currency="GBP")
    await create_listing(owner, "Unpaid", day_rate="0")
    await create_listing(owner, "EUR 400", day_rate="400")

    titles = await fetch_sorted_titles(user, "day_rate")

    assert titles == ["EUR 400", "EUR 90", "GBP 900", "Unpaid", "Blank"]


async def test_cursor_of_another_sort_is_rejected(owner, user, position):
    await create_listing(owner)
    cursor = (await user.get("/listings", params={"limit": 1})).json()["next_cursor"]

    response = await user.get("/listings", params={"sort": "day_rate", "cursor": cursor})

    assert response.json()["code"] == "invalid_cursor"
