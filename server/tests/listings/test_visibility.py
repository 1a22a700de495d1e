import pytest

from tests.support.listings import search_listings, search_titles
from tests.support.positions import create_application, create_position, hire_user
from tests.support.shoots import create_draft


async def test_card_holds_position_and_shoot_fields(user, shoot, position):
    assert await search_listings(user) == [
        {
            "id": position["id"],
            "title": "Gaffer",
            "trade": "gaffer",
            "kind": "job",
            "day_rate": "320.00",
            "currency": "EUR",
            "shoot_id": shoot["id"],
            "shoot_title": "The Last Keeper",
            "genre": "short_film",
            "cover_thumbnail_url": None,
            "start_date": shoot["start_date"],
            "end_date": shoot["end_date"],
            "location_city": "Brest",
            "region": "FR-BRE",
            "application_status": None,
            "is_match": False,
        }
    ]


async def test_card_holds_application_status_of_viewer(user, position):
    await create_application(user, position)

    [listing] = await search_listings(user)

    assert listing["application_status"] == "pending"


async def test_card_ignores_application_of_another_user(user, member, position):
    await create_application(member, position)

    [listing] = await search_listings(user)

    assert listing["application_status"] is None


async def test_listings_require_sign_in(client):
    assert (await client.get("/listings")).status_code == 401


async def test_own_position_is_excluded(owner, position):
    assert await search_titles(owner) == []


async def test_position_of_blocked_owner_is_excluded(owner, user, position):
    (await user.put(f"/users/{owner.id}/block")).raise_for_status()

    assert await search_titles(user) == []


async def test_position_is_excluded_for_user_whom_owner_blocks(owner, user, position):
    (await owner.put(f"/users/{user.id}/block")).raise_for_status()

    assert await search_titles(user) == []


async def test_position_of_draft_is_not_listed(owner, user):
    await create_position(owner, await create_draft(owner))

    assert await search_titles(user) == []


async def test_publish_lists_existing_position(owner, user):
    draft = await create_draft(owner)
    await create_position(owner, draft)

    await owner.post(f"/shoots/{draft['id']}/publish")

    assert await search_titles(user) == ["Gaffer"]


async def test_shoot_turned_private_leaves_listings(owner, user, shoot, position):
    await owner.patch(f"/shoots/{shoot['id']}", json={"visibility": "private"})

    assert await search_titles(user) == []


@pytest.mark.parametrize("action", ["wrap", "archive"])
async def test_ended_shoot_leaves_listings(owner, user, shoot, position, action):
    await owner.post(f"/shoots/{shoot['id']}/{action}")

    assert await search_titles(user) == []


async def test_closing_position_unlists_only_that_position(owner, user, shoot, position):
    await create_position(owner, shoot, title="Runner")

    await owner.post(f"/positions/{position['id']}/close")

    assert await search_titles(user) == ["Runner"]


async def test_filled_position_leaves_listings(owner, user, position):
    await hire_user(owner, user, position)

    assert await search_titles(user) == []


async def test_reopened_position_keeps_its_first_listing_time(owner, user, shoot, position):
    await owner.post(f"/positions/{position['id']}/close")
    await create_position(owner, shoot, title="Runner")

    await owner.post(f"/positions/{position['id']}/reopen")

    assert await search_titles(user) == ["Runner", "Gaffer"]


async def test_position_edit_updates_listing(owner, user, position):
    await owner.patch(f"/positions/{position['id']}", json={"description": "Underwater scenes"})

    assert await search_titles(user, q="underwater") == ["Gaffer"]


async def test_shoot_edit_updates_listing(owner, user, shoot, position):
    await owner.patch(f"/shoots/{shoot['id']}", json={"location_city": "Quimper"})

    [listing] = await search_listings(user)

    assert listing["location_city"] == "Quimper"


async def test_edit_of_uncopied_field_rewrites_no_listing(owner, shoot, position, sql_statements):
    sql_statements.clear()

    response = await owner.patch(f"/shoots/{shoot['id']}", json={"safety_note": "Cliff edge"})

    assert response.status_code == 200
    assert not any("INSERT INTO listings" in statement for statement in sql_statements)
