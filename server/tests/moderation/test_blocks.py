from uuid import uuid4

import pytest

from tests.support.notifications import list_notifications
from tests.support.positions import (
    create_application,
    create_position,
    list_my_applications,
    list_received_applications,
)
from tests.support.schedule import create_entry, list_entries
from tests.support.shoots import add_member


@pytest.fixture(params=["owner blocks user", "user blocks owner"])
def create_block(request, owner, user):
    """Return a function that creates a block between `owner` and `user`, in each direction."""
    blocker, blocked = (owner, user) if request.param == "owner blocks user" else (user, owner)
    return lambda: block_user(blocker, blocked)


async def block_user(blocker, blocked):
    (await blocker.put(f"/users/{blocked.id}/block")).raise_for_status()


async def list_blocked_ids(user):
    return [item["id"] for item in (await user.get("/users/me/blocks")).json()["items"]]


async def test_blocked_users_are_listed_newest_first(user, owner, member):
    await block_user(user, owner)
    await block_user(user, member)

    assert await list_blocked_ids(user) == [member.id, owner.id]


async def test_block_is_idempotent(user, owner):
    await block_user(user, owner)
    await block_user(user, owner)

    assert await list_blocked_ids(user) == [owner.id]


async def test_block_is_not_listed_for_blocked_user(user, owner):
    await block_user(user, owner)

    assert await list_blocked_ids(owner) == []


async def test_blocked_user_cannot_remove_block(user, owner):
    await block_user(user, owner)

    await owner.delete(f"/users/{user.id}/block")

    assert await list_blocked_ids(user) == [owner.id]


async def test_unblock_restores_profile(user, owner):
    await block_user(user, owner)

    await user.delete(f"/users/{owner.id}/block")

    assert (await user.get(f"/users/{owner.id}")).status_code == 200


async def test_block_deletes_follows_in_both_directions(user, owner):
    (await user.put(f"/users/{owner.id}/follow")).raise_for_status()
    (await owner.put(f"/users/{user.id}/follow")).raise_for_status()

    await block_user(user, owner)
    await user.delete(f"/users/{owner.id}/block")

    profile = (await user.get("/users/me")).json()
    assert (profile["follower_count"], profile["following_count"]) == (0, 0)


async def test_block_fails_for_self(user):
    assert (await user.put(f"/users/{user.id}/block")).json()["code"] == "self_block"


async def test_block_fails_for_unknown_user(user):
    assert (await user.put(f"/users/{uuid4()}/block")).status_code == 404


async def test_block_hides_profile(user, owner, create_block):
    await create_block()

    assert (await user.get(f"/users/{owner.id}")).status_code == 404


async def test_block_hides_listing(user, position, create_block):
    await create_block()

    assert (await user.get("/listings")).json()["items"] == []


async def test_block_prevents_application(user, position, create_block):
    await create_block()

    response = await user.post("/applications", json={"position_id": position["id"]})

    assert response.status_code == 404


async def test_block_hides_existing_application(user, owner, position, create_block):
    await create_application(user, position)

    await create_block()

    assert await list_received_applications(owner, position) == []
    assert await list_my_applications(user) == []


async def test_block_prevents_direct_invite(user, owner, shoot, create_block):
    await create_block()

    response = await owner.post(f"/users/{user.id}/invites", json={"shoot_id": shoot["id"]})

    assert response.status_code == 404


async def test_block_invalidates_invite_link(user, owner, shoot, create_block):
    invite = (await owner.post("/invites", json={"shoot_id": shoot["id"]})).json()
    await create_block()

    response = await user.post(f"/invites/{invite['token']}/join", json={})

    assert response.json()["message"] == "This invite is no longer valid."


async def test_block_deletes_invite_notification(user, owner, shoot, create_block):
    await owner.post(f"/users/{user.id}/invites", json={"shoot_id": shoot["id"]})
    assert await list_notifications(user, "invite")

    await create_block()

    assert await list_notifications(user, "invite") == []


async def test_block_deletes_application_notification(user, owner, position, create_block):
    await create_application(user, position)
    assert await list_notifications(owner, "application")

    await create_block()

    assert await list_notifications(owner, "application") == []


async def test_block_deletes_match_alert(user, owner, shoot, create_block):
    await user.put("/users/me/match-prefs", json={"trades": ["gaffer"], "regions": ["FR-BRE"]})
    await create_position(owner, shoot)
    assert await list_notifications(user, "match")

    await create_block()

    assert await list_notifications(user, "match") == []


async def test_unblocked_user_can_be_invited_again(user, owner, shoot):
    await owner.post(f"/users/{user.id}/invites", json={"shoot_id": shoot["id"]})
    await block_user(user, owner)
    await user.delete(f"/users/{owner.id}/block")

    await owner.post(f"/users/{user.id}/invites", json={"shoot_id": shoot["id"]})

    assert len(await list_notifications(user, "invite")) == 1


async def test_block_keeps_schedule_of_shared_shoot(app, user, owner, shoot, create_block):
    await add_member(app, shoot, user)
    entry = await create_entry(owner, shoot)

    await create_block()

    assert [item["id"] for item in await list_entries(user, shoot)] == [entry["id"]]


async def test_block_keeps_contacts_of_shared_shoot(app, user, owner, shoot, create_block):
    await add_member(app, shoot, user)

    await create_block()

    members = (await user.get(f"/shoots/{shoot['id']}/members")).json()["items"]
    assert {member["email"] for member in members} == {owner.email, user.email}
