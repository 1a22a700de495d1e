import pytest

from tests.support.profiles import (
    HIDE_USER_FUNCTIONS,
    follow_user,
    get_profile,
    post_photo,
    post_project,
)
from tests.support.shoots import create_shoot
from tests.support.users import create_user


async def search_users(viewer, **params):
    return (await viewer.get("/users", params=params)).raise_for_status().json()["items"]


async def search_names(viewer, **params):
    return [item["display_name"] for item in await search_users(viewer, **params)]


async def test_results_exclude_viewer(user, owner):
    assert [item["id"] for item in await search_users(user)] == [owner.id]


@pytest.mark.usefixtures("owner")
async def test_results_have_no_contact_details(user):
    assert {"phone", "email"}.isdisjoint((await search_users(user))[0])


async def test_results_are_paged_by_name_ignoring_case_and_accents(app, user):
    for name in ("Zoé", "Élise", "awa"):
        await create_user(app, display_name=name)

    first_page = (await user.get("/users", params={"limit": 1})).json()

    assert await search_names(user, cursor=first_page["next_cursor"]) == ["Élise", "Zoé"]


@pytest.mark.usefixtures("owner")
@pytest.mark.parametrize(
    "query", ["gael", "GAË", "gae\u0308l ", "d'arc", "chef électro", "brest", "bretagne gaffer"]
)
async def test_text_matches_name_trade_city_and_region(app, user, query):
    await create_user(app, display_name="Gaël d’Arc", city="Brest", region="FR-BRE")

    assert await search_names(user, q=query) == ["Gaël d’Arc"]


@pytest.mark.usefixtures("owner")
@pytest.mark.parametrize("query", ["%", "\\", "' & !:*", "\x00"])
async def test_punctuation_alone_filters_nothing(user, query):
    assert await search_names(user, q=query) == ["Inès Morvan"]


async def test_text_search_is_paged_newest_first(app, user):
    for name in ("Luc Petit", "Luc Aubry", "Luc Riou"):
        await create_user(app, display_name=name)

    cursor = (await user.get("/users", params={"q": "luc", "limit": 1})).json()["next_cursor"]

    assert await search_names(user, q="luc", cursor=cursor) == ["Luc Aubry", "Luc Petit"]


async def test_renamed_user_is_found_by_new_name(user, owner):
    await owner.patch("/users/me", json={"display_name": "Inès Le Goff"})

    assert await search_names(user, q="goff") == ["Inès Le Goff"]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"trade": "grip"}, ["Awa", "Luc"]),
        ({"trade": ["actor", "driver"]}, ["Luc", "Zoé"]),
        ({"region": "FR-BRE"}, ["Luc", "Zoé"]),
        ({"trade": "grip", "region": "FR-BRE"}, ["Luc"]),
    ],
)
async def test_filters_combine(app, user, params, expected_names):
    await create_user(app, display_name="Awa", trades=["grip"], region="FR-IDF")
    await create_user(app, display_name="Luc", trades=["driver", "grip"], region="FR-BRE")
    await create_user(app, display_name="Zoé", trades=["actor"], region="FR-BRE")

    assert await search_names(user, **params) == expected_names


@pytest.mark.parametrize("parameter", ["trade", "region", "scope", "cursor"])
async def test_unknown_parameter_value_is_refused(user, parameter):
    assert (await user.get("/users", params={parameter: "unknown"})).status_code == 422


@pytest.mark.parametrize("hide_user", HIDE_USER_FUNCTIONS)
async def test_results_omit_blocked_or_suspended_user(app, user, owner, hide_user):
    await hide_user(app, user, owner)

    assert await search_users(user) == []


async def test_following_scope_lists_only_followees(user, owner, member):
    await follow_user(user, member)
    await follow_user(owner, user)

    assert await search_names(user, scope="following") == ["Luc Petit"]


async def test_worked_with_scope_is_empty_before_wrap(member):
    assert await search_users(member, scope="worked_with") == []


async def test_worked_with_scope_lists_only_crew_of_shared_shoots(user, owner, member, shoot):
    await user.post(f"/shoots/{(await create_shoot(user))['id']}/wrap")
    await owner.post(f"/shoots/{shoot['id']}/wrap")

    assert await search_names(member, scope="worked_with") == ["Inès Morvan"]


async def test_results_mark_crew_of_shared_shoots(user, owner, member, shoot):
    await owner.post(f"/shoots/{shoot['id']}/wrap")

    flags = {item["id"]: item["has_worked_with"] for item in await search_users(member)}

    assert flags == {owner.id: True, user.id: False}


@pytest.mark.parametrize(("is_hidden", "expected_count"), [(False, 2), (True, 1)])
async def test_result_counts_projects_and_visible_cv_entries(
    user, owner, shoot, is_hidden, expected_count
):
    await post_project(owner)
    await owner.post(f"/shoots/{shoot['id']}/wrap")
    [entry] = (await get_profile(owner, owner))["cv_entries"]
    await owner.patch(f"/users/me/cv-entries/{entry['id']}", json={"is_hidden": is_hidden})

    assert (await search_users(user))[0]["cv_item_count"] == expected_count


async def test_result_has_first_three_gallery_thumbnails(user, owner):
    urls = [(await post_photo(owner)).json()["thumbnail_url"] for _ in range(4)]

    assert (await search_users(user))[0]["gallery_thumbnail_urls"] == urls[:3]
