import asyncio

import pytest

from crewlight.shoots.permissions import lock_shoot
from tests.support.accounts import post_deletion
from tests.support.database import start_blocked_request, wait_until_blocked
from tests.support.positions import create_application, create_position, hire_user, list_positions
from tests.support.shoots import add_member, create_shoot


@pytest.mark.parametrize(
    "expected_statuses",
    [{"accept": 200, "deletion": 204}, {"deletion": 204, "accept": 404}],
    ids=" before ".join,
)
async def test_deletion_concurrent_with_accept_leaves_position_open(
    app, owner, user, shoot, expected_statuses
):
    application = await create_application(user, await create_position(owner, shoot))
    requests = {
        "accept": owner.post(f"/applications/{application['id']}/accept"),
        "deletion": post_deletion(user),
    }

    tasks = {}
    async with app.state.session_factory.begin() as session:
        await lock_shoot(session, shoot["id"])
        for name in expected_statuses:
            tasks[name] = asyncio.create_task(requests[name])
            await wait_until_blocked(app, tasks.values())

    assert {name: (await task).status_code for name, task in tasks.items()} == expected_statuses
    [position] = await list_positions(owner, shoot)
    assert (position["status"], position["filled_count"]) == ("open", 0)


async def test_deletion_conflicts_with_shoot_joined_while_it_waits(app, owner, member, shoot):
    position = await create_position(owner, await create_shoot(owner))

    async with app.state.session_factory.begin() as session:
        await lock_shoot(session, shoot["id"])
        deletion = await start_blocked_request(app, post_deletion(member))
        await hire_user(owner, member, position)

    assert (await deletion).status_code == 409


async def test_members_of_each_others_shoots_are_deleted_concurrently(app, owner, user):
    for _ in range(3):
        await add_member(app, await create_shoot(owner), user)
        await add_member(app, await create_shoot(user), owner)

    responses = await asyncio.gather(post_deletion(owner), post_deletion(user))

    assert [response.status_code for response in responses] == [204, 204]
