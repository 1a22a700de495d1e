import pytest

from tests.support.positions import create_position, hire_user, list_positions


@pytest.mark.parametrize(
    ("headcount", "new_headcount", "expected_status"), [(1, 2, "open"), (2, 1, "filled")]
)
async def test_status_follows_headcount(
    owner, user, shoot, headcount, new_headcount, expected_status
):
    position = await create_position(owner, shoot, headcount=headcount)
    await hire_user(owner, user, position)

    response = await owner.patch(f"/positions/{position['id']}", json={"headcount": new_headcount})

    assert response.json()["status"] == expected_status


async def test_closed_position_stays_closed_when_edited(owner, shoot):
    position = await create_position(owner, shoot)
    await owner.post(f"/positions/{position['id']}/close")

    response = await owner.patch(f"/positions/{position['id']}", json={"headcount": 2})

    assert response.json()["status"] == "closed"


@pytest.mark.parametrize(("headcount", "expected_status"), [(1, "filled"), (2, "open")])
async def test_reopen_restores_status_from_filled_count(
    owner, user, shoot, headcount, expected_status
):
    position = await create_position(owner, shoot, headcount=headcount)
    await hire_user(owner, user, position)
    await owner.post(f"/positions/{position['id']}/close")

    response = await owner.post(f"/positions/{position['id']}/reopen")

    assert response.json()["status"] == expected_status


@pytest.mark.parametrize("action", ["wrap", "archive"])
async def test_ending_shoot_closes_open_and_filled_positions(owner, user, shoot, action):
    await create_position(owner, shoot)
    await hire_user(owner, user, await create_position(owner, shoot))

    await owner.post(f"/shoots/{shoot['id']}/{action}")

    assert [item["status"] for item in await list_positions(owner, shoot)] == ["closed", "closed"]


async def test_reopen_fails_after_wrap(owner, shoot):
    position = await create_position(owner, shoot)
    await owner.post(f"/shoots/{shoot['id']}/wrap")

    response = await owner.post(f"/positions/{position['id']}/reopen")

    assert response.json()["code"] == "shoot_wrapped"


async def test_removal_after_wrap_lowers_filled_count_without_reopening(owner, user, shoot):
    await hire_user(owner, user, await create_position(owner, shoot))
    await owner.post(f"/shoots/{shoot['id']}/wrap")

    await owner.delete(f"/shoots/{shoot['id']}/members/{user.id}")

    [position] = await list_positions(owner, shoot)
    assert (position["status"], position["filled_count"]) == ("closed", 0)
