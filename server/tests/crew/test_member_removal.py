import pytest

from tests.support.crew import delete_member, find_member
from tests.support.notifications import list_notifications
from tests.support.positions import (
    create_position,
    hire_user,
    list_my_applications,
    list_positions,
)
from tests.support.realtime import open_socket, receive_until
from tests.support.shoots import create_draft


@pytest.fixture
async def hired_user(owner, shoot, user):
    await hire_user(owner, user, await create_position(owner, shoot, headcount=1))
    return user


async def test_removed_member_loses_access_to_crew(owner, shoot, member):
    await delete_member(owner, shoot, member)

    assert (await member.get(f"/shoots/{shoot['id']}/members")).status_code == 403


async def test_member_leaves(owner, shoot, member):
    await delete_member(member, shoot, member)

    assert await find_member(owner, shoot, member) is None


async def test_owner_cannot_leave(owner, shoot):
    response = await delete_member(owner, shoot, owner)

    assert (response.status_code, response.json()["code"]) == (409, "owner_membership_required")


async def test_member_cannot_leave_archived_shoot(owner, shoot, member):
    await owner.post(f"/shoots/{shoot['id']}/archive")

    assert (await delete_member(member, shoot, member)).json()["code"] == "shoot_archived"


async def test_removal_of_non_member_is_refused(owner, shoot, user):
    assert (await delete_member(owner, shoot, user)).json()["code"] == "member_not_found"


async def test_removed_member_is_notified(owner, shoot, member):
    await delete_member(owner, shoot, member)

    [notification] = await list_notifications(member, "shoot")
    assert notification["title"] == "You were removed from the crew"


async def test_removal_notification_opens_my_shoots(owner, shoot, member):
    await delete_member(owner, shoot, member)

    [notification] = await list_notifications(member, "shoot")
    assert notification["target_path"] == "/my-shoots"


async def test_owner_is_notified_when_member_leaves(owner, shoot, member):
    await delete_member(member, shoot, member)

    [notification] = await list_notifications(owner, "shoot")
    assert (notification["title"], notification["body"]) == (
        "Luc Petit left the crew",
        "Electrician · The Last Keeper",
    )


async def test_departure_reopens_filled_position(owner, shoot, hired_user):
    await delete_member(hired_user, shoot, hired_user)

    [position] = await list_positions(owner, shoot)
    assert (position["filled_count"], position["status"]) == (0, "open")


async def test_departure_withdraws_accepted_application(shoot, hired_user):
    await delete_member(hired_user, shoot, hired_user)

    assert [item["status"] for item in await list_my_applications(hired_user)] == ["withdrawn"]


async def test_removal_rejects_accepted_application(owner, shoot, hired_user):
    await delete_member(owner, shoot, hired_user)

    assert [item["status"] for item in await list_my_applications(hired_user)] == ["rejected"]


async def test_member_removed_before_wrap_gets_no_cv_entry(owner, shoot, member):
    await delete_member(owner, shoot, member)
    await owner.post(f"/shoots/{shoot['id']}/wrap")

    assert (await member.get("/users/me")).json()["cv_entries"] == []


async def test_member_removed_after_wrap_keeps_cv_entry(owner, shoot, member):
    await owner.post(f"/shoots/{shoot['id']}/wrap")
    (await delete_member(owner, shoot, member)).raise_for_status()

    assert len((await member.get("/users/me")).json()["cv_entries"]) == 1


async def test_open_socket_of_removed_member_receives_nothing_further_from_shoot(
    socket_url, owner, shoot, member
):
    async with open_socket(socket_url, member, shoot) as socket:
        await delete_member(owner, shoot, member)
        await receive_until(socket, "membership.ended")
        (await owner.patch(f"/shoots/{shoot['id']}", json={"title": "Low Tide"})).raise_for_status()
        # Events arrive in commit order, so this one follows any event of the writes above.
        await create_draft(member)

        messages = await receive_until(socket, "membership.started")

    assert [message for message in messages if message["shoot_id"] == shoot["id"]] == []
