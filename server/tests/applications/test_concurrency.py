import asyncio

import pytest
from sqlalchemy import select

from crewlight.cv.models import CvEntry
from crewlight.shoots.permissions import lock_shoot
from tests.support.database import wait_until_blocked
from tests.support.positions import (
    create_application,
    list_my_applications,
    list_positions,
    list_received_applications,
)
from tests.support.users import create_user


@pytest.fixture
def run_concurrently(app, owner, user, shoot, position, application):
    """Return a function that queues actions on the shoot's lock, and lists their status codes."""
    requests = {
        "accept": (owner, f"/applications/{application['id']}/accept"),
        "withdraw": (user, f"/applications/{application['id']}/withdraw"),
        "close": (owner, f"/positions/{position['id']}/close"),
        "wrap": (owner, f"/shoots/{shoot['id']}/wrap"),
    }

    async def run_actions(actions):
        tasks = []
        async with app.state.session_factory.begin() as session:
            await lock_shoot(session, shoot["id"])
            for action in actions:
                actor, path = requests[action]
                tasks.append(asyncio.create_task(actor.post(path)))
                await wait_until_blocked(app, tasks)
        return [response.status_code for response in await asyncio.gather(*tasks)]

    return run_actions


async def assert_hired_count(owner, shoot, expected_count):
    """Assert that filled_count, accepted applications and memberships all agree."""
    [position] = await list_positions(owner, shoot)
    statuses = [item["status"] for item in await list_received_applications(owner, position)]
    member_count = (await owner.get(f"/shoots/{shoot['id']}")).json()["member_count"]
    assert position["filled_count"] == expected_count
    assert statuses.count("accepted") == expected_count
    assert member_count == expected_count + 1


async def test_ten_concurrent_accepts_for_headcount_one_admit_one(app, owner, shoot, position):
    applications = [await create_application(await create_user(app), position) for _ in range(10)]

    responses = await asyncio.gather(
        *(owner.post(f"/applications/{item['id']}/accept") for item in applications)
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9
    await assert_hired_count(owner, shoot, 1)


async def test_ten_concurrent_applications_by_one_user_create_one(user, position):
    responses = await asyncio.gather(
        *(user.post("/applications", json={"position_id": position["id"]}) for _ in range(10))
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9
    assert len(await list_my_applications(user)) == 1


@pytest.mark.parametrize("action", ["withdraw", "close", "wrap"])
async def test_accept_queued_behind_conflicting_action_hires_nobody(
    owner, shoot, run_concurrently, action
):
    assert await run_concurrently([action, "accept"]) == [200, 409]
    await assert_hired_count(owner, shoot, 0)


@pytest.mark.parametrize(
    ("action", "expected_status_code", "expected_position_status"),
    [("withdraw", 409, "filled"), ("close", 200, "closed"), ("wrap", 200, "closed")],
)
async def test_action_queued_behind_accept_keeps_the_hire(
    owner, shoot, run_concurrently, action, expected_status_code, expected_position_status
):
    assert await run_concurrently(["accept", action]) == [200, expected_status_code]
    assert (await list_positions(owner, shoot))[0]["status"] == expected_position_status
    await assert_hired_count(owner, shoot, 1)


async def test_wrap_queued_behind_accept_gives_new_member_a_cv_entry(app, user, run_concurrently):
    await run_concurrently(["accept", "wrap"])

    async with app.state.session_factory() as session:
        user_ids = await session.scalars(select(CvEntry.user_id))
    assert user.id in map(str, user_ids)
