import asyncio

import pytest
from sqlalchemy import select

from crewlight.cv.models import CvEntry
from tests.support.positions import (
    create_application,
    list_my_applications,
    list_positions,
    list_received_applications,
)
from tests.support.users import create_user


@pytest.fixture(params=["accept_first", "accept_last"])
def race_accept(request, owner, application):
    """Return a function that runs a request during an accept, and returns both status codes."""

    async def run_concurrently(other_request):
        requests = [owner.post(f"/applications/{application['id']}/accept"), other_request]
        step = 1 if request.param == "accept_first" else -1
        responses = await asyncio.gather(*requests[::step])
        return tuple(response.status_code for response in responses[::step])

    return run_concurrently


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


async def test_accept_against_withdraw_applies_exactly_one(
    owner, user, shoot, application, race_accept
):
    status_codes = await race_accept(user.post(f"/applications/{application['id']}/withdraw"))

    assert status_codes in [(200, 409), (409, 200)]
    await assert_hired_count(owner, shoot, int(status_codes[0] == 200))


async def test_accept_against_close_leaves_position_closed(owner, shoot, position, race_accept):
    status_codes = await race_accept(owner.post(f"/positions/{position['id']}/close"))

    assert status_codes in [(200, 200), (409, 200)]
    assert (await list_positions(owner, shoot))[0]["status"] == "closed"
    await assert_hired_count(owner, shoot, int(status_codes[0] == 200))


async def test_accept_against_wrap_gives_every_member_a_cv_entry(app, owner, shoot, race_accept):
    status_codes = await race_accept(owner.post(f"/shoots/{shoot['id']}/wrap"))

    async with app.state.session_factory() as session:
        crew_entries = await session.scalars(select(CvEntry).where(CvEntry.user_id != owner.id))
    assert status_codes in [(200, 200), (409, 200)]
    await assert_hired_count(owner, shoot, len(crew_entries.all()))
