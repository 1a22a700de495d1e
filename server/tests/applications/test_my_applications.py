import pytest

from tests.support.positions import (
    create_application,
    create_position,
    hire_user,
    list_my_applications,
)
from tests.support.shoots import create_shoot


async def test_list_holds_only_own_applications_newest_first(
    owner, user, member, shoot, position, application
):
    await create_application(member, position)
    newer_application = await create_application(user, await create_position(owner, shoot))

    items = await list_my_applications(user)

    assert [item["id"] for item in items] == [newer_application["id"], application["id"]]


async def test_unanswered_application_shows_that_position_is_filled(
    owner, user, member, position, application
):
    await hire_user(owner, member, position)

    [item] = await list_my_applications(user)

    assert (item["status"], item["position"]["status"]) == ("pending", "filled")


async def test_pending_count_excludes_answered_and_closed(owner, user, shoot, application):
    await hire_user(owner, user, await create_position(owner, shoot, headcount=2))
    closed_position = await create_position(owner, shoot)
    await create_application(user, closed_position)
    await owner.post(f"/positions/{closed_position['id']}/close")

    assert (await user.get("/applications/pending-count")).json() == {"pending_count": 1}


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_title"),
    [
        ("2090-03-01", "2090-03-07", None),
        ("2090-03-01", "2090-03-08", "Low Tide"),
        ("2090-03-17", "2090-03-20", "Low Tide"),
        ("2090-03-18", "2090-03-20", None),
    ],
)
async def test_overlap_names_own_shoot_that_shares_a_day(
    user, application, start_date, end_date, expected_title
):
    await create_shoot(user, title="Low Tide", start_date=start_date, end_date=end_date)

    [item] = await list_my_applications(user)

    assert item["overlapping_shoot_title"] == expected_title


async def test_overlap_ignores_archived_shoot(user, application):
    own_shoot = await create_shoot(user)
    await user.post(f"/shoots/{own_shoot['id']}/archive")

    [item] = await list_my_applications(user)

    assert item["overlapping_shoot_title"] is None


async def test_overlap_ignores_shoot_of_the_application(owner, user, position):
    await hire_user(owner, user, position)

    [item] = await list_my_applications(user)

    assert item["overlapping_shoot_title"] is None


async def test_shoot_made_private_stays_visible_to_pending_applicant(
    owner, user, shoot, application
):
    await owner.patch(f"/shoots/{shoot['id']}", json={"visibility": "private"})

    assert [item["id"] for item in await list_my_applications(user)] == [application["id"]]


async def test_shoot_made_private_is_hidden_from_rejected_applicant(
    owner, user, shoot, application
):
    await owner.post(f"/applications/{application['id']}/reject")

    await owner.patch(f"/shoots/{shoot['id']}", json={"visibility": "private"})

    assert await list_my_applications(user) == []
