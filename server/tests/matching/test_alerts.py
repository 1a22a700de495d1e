import pytest

from tests.support.notifications import list_notifications
from tests.support.positions import create_position
from tests.support.profiles import insert_block
from tests.support.shoots import add_member, create_draft, create_shoot
from tests.support.users import create_user

PREFS = {"trades": ["gaffer"], "regions": ["FR-BRE"], "genres": []}


@pytest.fixture
async def gaffer(app):
    return await create_user(app, trades=["gaffer"], region="FR-BRE")


async def count_alerts(user):
    return len(await list_notifications(user, "match"))


async def test_prefs_start_from_profile_setup(gaffer):
    assert (await gaffer.get("/users/me/match-prefs")).json() == PREFS


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [
        ({}, 1),
        ({"genres": ["short_film"]}, 1),
        ({"genres": ["advertising"]}, 0),
        ({"regions": ["FR-OCC"]}, 0),
        ({"regions": []}, 0),
        ({"trades": ["actor"]}, 0),
    ],
)
async def test_alert_requires_matching_trade_region_and_genre(
    owner, shoot, gaffer, changes, expected_count
):
    await gaffer.put("/users/me/match-prefs", json=PREFS | changes)

    await create_position(owner, shoot, trade="gaffer")

    assert await count_alerts(gaffer) == expected_count


async def test_alert_waits_for_publish(owner, gaffer):
    draft = await create_draft(owner)
    await create_position(owner, draft, trade="gaffer")
    assert await count_alerts(gaffer) == 0

    await owner.post(f"/shoots/{draft['id']}/publish")

    assert await count_alerts(gaffer) == 1


async def test_alert_waits_for_private_shoot_to_turn_public(owner, gaffer):
    shoot = await create_shoot(owner, visibility="private")
    await create_position(owner, shoot, trade="gaffer")
    assert await count_alerts(gaffer) == 0

    await owner.patch(f"/shoots/{shoot['id']}", json={"visibility": "public"})

    assert await count_alerts(gaffer) == 1


async def test_second_matching_position_of_shoot_sends_no_alert(owner, shoot, gaffer):
    first_position = await create_position(owner, shoot, trade="gaffer")
    await create_position(owner, shoot, trade="gaffer")

    alerts = await list_notifications(gaffer, "match")

    assert [alert["target_id"] for alert in alerts] == [first_position["id"]]


async def test_member_gets_no_alert(app, owner, shoot, gaffer):
    await add_member(app, shoot, gaffer)

    await create_position(owner, shoot, trade="gaffer")

    assert await count_alerts(gaffer) == 0


async def test_blocked_user_gets_no_alert(app, owner, shoot, gaffer):
    await insert_block(app, owner, gaffer)

    await create_position(owner, shoot, trade="gaffer")

    assert await count_alerts(gaffer) == 0
