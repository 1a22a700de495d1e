import pytest

from tests.support.listings import create_listing, search_listings, search_titles

MARCH_SHOOT = {"start_date": "2090-03-10", "end_date": "2090-03-20"}


@pytest.fixture
async def varied_listings(owner):
    corsican_documentary = {"region": "FR-20R", "genre": "documentary"}
    await create_listing(owner, "Brest gaffer", day_rate="320")
    await create_listing(owner, "Corsica gaffer", corsican_documentary, day_rate="0")
    await create_listing(owner, "Corsica sound", corsican_documentary, trade="sound_engineer")
    await create_listing(
        owner, "Paris casting", {"region": "FR-IDF"}, trade="director", kind="casting"
    )


async def save_match_prefs(user, **overrides):
    prefs = {"trades": ["gaffer"], "regions": ["FR-BRE", "FR-20R"], "genres": [], **overrides}
    (await user.put("/users/me/match-prefs", json=prefs)).raise_for_status()


@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({"trade": "gaffer"}, {"Brest gaffer", "Corsica gaffer"}),
        ({"region": "FR-20R"}, {"Corsica gaffer", "Corsica sound"}),
        ({"genre": "short_film"}, {"Brest gaffer", "Paris casting"}),
        ({"kind": "casting"}, {"Paris casting"}),
        ({"paid_only": True}, {"Brest gaffer"}),
    ],
)
async def test_filter_keeps_matching_listings(user, varied_listings, params, expected_titles):
    assert set(await search_titles(user, **params)) == expected_titles


async def test_values_of_one_filter_combine_with_or(user, varied_listings):
    titles = await search_titles(user, region=["FR-BRE", "FR-IDF"])

    assert set(titles) == {"Brest gaffer", "Paris casting"}


async def test_filters_combine_with_and(user, varied_listings):
    assert await search_titles(user, trade="gaffer", region="FR-20R") == ["Corsica gaffer"]


@pytest.mark.parametrize(
    ("prefs", "expected_titles"),
    [
        ({}, {"Brest gaffer", "Corsica gaffer"}),
        ({"regions": ["FR-BRE"]}, {"Brest gaffer"}),
        ({"genres": ["documentary"]}, {"Corsica gaffer"}),
        ({"regions": []}, set()),
    ],
)
async def test_matches_only_applies_match_prefs(user, varied_listings, prefs, expected_titles):
    await save_match_prefs(user, **prefs)

    assert set(await search_titles(user, matches_only=True)) == expected_titles


async def test_unfiltered_cards_flag_matches(user, varied_listings):
    await save_match_prefs(user, regions=["FR-BRE"])

    listings = await search_listings(user)

    assert [listing["title"] for listing in listings if listing["is_match"]] == ["Brest gaffer"]


@pytest.mark.parametrize(
    ("params", "expected_count"),
    [
        ({"date_from": "2090-03-20"}, 1),
        ({"date_from": "2090-03-21"}, 0),
        ({"date_to": "2090-03-10"}, 1),
        ({"date_to": "2090-03-09"}, 0),
        ({"date_from": "2090-03-15", "date_to": "2090-03-15"}, 1),
        ({"date_from": "2090-03-01", "date_to": "2090-03-31"}, 1),
    ],
)
async def test_dates_match_on_overlap(owner, user, params, expected_count):
    await create_listing(owner, shoot_values=MARCH_SHOOT)

    assert len(await search_listings(user, **params)) == expected_count


@pytest.mark.parametrize(
    ("params", "expected_field"),
    [
        ({"trade": "astronaut"}, "trade"),
        ({"region": "Atlantis"}, "region"),
        ({"genre": "western"}, "genre"),
        ({"sort": "random"}, "sort"),
        ({"date_from": "9999-12-31"}, "date_from"),
        ({"date_from": "2090-03-02", "date_to": "2090-03-01"}, "date_to"),
        ({"q": "a" * 201}, "q"),
        ({"limit": 101}, "limit"),
    ],
)
async def test_invalid_parameter_is_named(user, params, expected_field):
    response = await user.get("/listings", params=params)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])
