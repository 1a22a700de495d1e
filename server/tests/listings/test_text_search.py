import pytest

from tests.support.listings import create_listing, search_titles


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("gael", "Gaël"),
        ("electricien", "Électricien"),
        ("ope\u0301rateur", "Chef opérateur"),
        ("coeur", "Cœur de pierre"),
        ("l’été", "L'été dernier"),
        ("l'ete", "L’été dernier"),
        ("gaffer ", "Gaffer"),
        ("son & lumière", "Son & Lumière"),
        ("studio+", "Studio+"),
        ("STEADI", "Steadicam"),
        ("ep_1", "Ep 1"),
    ],
)
async def test_search_finds_title_as_typed(owner, user, query, title):
    await create_listing(owner, title, trade="producer")
    await create_listing(owner, "Son direct", trade="producer")

    assert await search_titles(user, q=query) == [title]


@pytest.mark.parametrize("query", ["generator", "granite", "perros", "chef électro", "gaff guirec"])
async def test_search_covers_description_shoot_city_and_trade(owner, user, query):
    shoot_values = {"title": "Granite", "location_city": "Perros-Guirec"}
    await create_listing(owner, "Night lead", shoot_values, description="One generator.")
    await create_listing(owner, "Day lead", trade="producer")

    assert await search_titles(user, q=query) == ["Night lead"]


@pytest.mark.parametrize("query", ["%", "\\", " ", "'", ":* & !(", "\x00", "🎬"])
async def test_search_without_words_filters_nothing(user, position, query):
    assert await search_titles(user, q=query) == ["Gaffer"]
