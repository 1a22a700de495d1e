import pytest

from crewlight.core.clock import get_current_time
from crewlight.invites.models import Invite
from crewlight.shoots.memberships import MAX_MEMBERS_PER_SHOOT
from tests.support.crew import delete_member, find_member
from tests.support.invites import create_invite, post_join
from tests.support.notifications import list_notifications
from tests.support.profiles import suspend_user
from tests.support.shoots import create_draft, insert_members
from tests.support.users import update_row


async def assert_invite_is_invalid(user, invite):
    for response in [await user.get(f"/invites/{invite['token']}"), await post_join(user, invite)]:
        assert response.status_code == 404
        assert response.json()["message"] == "This invite is no longer valid."


async def test_preview_shows_title_and_owner_of_private_draft(owner, user):
    invite = await create_invite(owner, await create_draft(owner, visibility="private"))

    preview = (await user.get(f"/invites/{invite['token']}")).json()

    assert (preview["shoot"]["title"], preview["owner"]["display_name"], preview["is_member"]) == (
        "The Last Keeper",
        "Inès Morvan",
        False,
    )


async def test_preview_tells_member_that_they_are_one(invite, member):
    assert (await member.get(f"/invites/{invite['token']}")).json()["is_member"] is True


async def test_user_joins_private_draft(owner, user):
    invite = await create_invite(owner, await create_draft(owner, visibility="private"))

    assert (await post_join(user, invite)).json()["viewer_role"] == "member"


@pytest.mark.parametrize(
    ("body", "expected_role"),
    [
        ({}, "Gaffer"),
        ({"role_label": " "}, "Gaffer"),
        ({"role_label": "perchiste"}, "Boom operator"),
        ({"role_label": "Boat skipper"}, "Boat skipper"),
    ],
)
async def test_join_uses_given_role_or_first_trade(owner, shoot, invite, user, body, expected_role):
    await post_join(user, invite, **body)

    assert (await find_member(owner, shoot, user))["role_label"] == expected_role


@pytest.mark.parametrize("phone", ["06.39.98.12.34", "\u202d+33 6 39 98 12 34\u202c"])
async def test_join_saves_phone_to_profile(invite, user, phone):
    await post_join(user, invite, phone=phone)

    assert (await user.get("/users/me")).json()["phone"] == "+33639981234"


async def test_blank_phone_keeps_phone_of_profile(invite, user):
    await user.patch("/users/me", json={"phone": "0639981234"})

    (await post_join(user, invite, phone="")).raise_for_status()

    assert (await user.get("/users/me")).json()["phone"] == "+33639981234"


async def test_invalid_phone_refuses_join(owner, shoot, invite, user):
    response = await post_join(user, invite, phone="voir avec mon agent")

    assert list(response.json()["fields"]) == ["phone"]
    assert await find_member(owner, shoot, user) is None


async def test_owner_is_notified_of_join(owner, invite, user):
    await post_join(user, invite)

    [notification] = await list_notifications(owner, "shoot")
    assert notification["title"] == "Maëlle Guérin joined the crew"


async def test_member_cannot_join_again(invite, member):
    response = await post_join(member, invite)

    assert response.status_code == 409
    assert response.json()["message"] == "You are already on this shoot."


async def test_full_shoot_refuses_join(app, shoot, invite, user):
    await insert_members(app, shoot, MAX_MEMBERS_PER_SHOOT - 1)

    response = await post_join(user, invite)

    assert response.json()["message"] == "This shoot has reached the limit of 500 members."


@pytest.mark.parametrize("token", ["0" * 32, "abc", "é"])
async def test_unknown_token_is_invalid(user, token):
    await assert_invite_is_invalid(user, {"token": token})


async def test_revoked_invite_is_invalid(owner, invite, user):
    await owner.delete(f"/invites/{invite['token']}")

    await assert_invite_is_invalid(user, invite)


async def test_expired_invite_is_invalid(app, invite, user):
    await update_row(app, Invite, invite["id"], expires_at=get_current_time())

    await assert_invite_is_invalid(user, invite)


@pytest.mark.parametrize("transition", ["wrap", "archive"])
async def test_invite_of_inactive_shoot_is_invalid(owner, shoot, invite, user, transition):
    await owner.post(f"/shoots/{shoot['id']}/{transition}")

    await assert_invite_is_invalid(user, invite)


async def test_invite_is_invalid_for_user_whom_owner_blocks(owner, invite, user):
    await owner.put(f"/users/{user.id}/block")

    await assert_invite_is_invalid(user, invite)


async def test_invite_is_invalid_for_user_who_blocks_owner(owner, invite, user):
    await user.put(f"/users/{owner.id}/block")

    await assert_invite_is_invalid(user, invite)


async def test_invite_of_suspended_owner_is_invalid(app, owner, invite, user):
    await suspend_user(app, user, owner)

    await assert_invite_is_invalid(user, invite)


async def test_link_made_before_removal_is_invalid_for_removed_member(owner, shoot, invite, member):
    await delete_member(owner, shoot, member)

    await assert_invite_is_invalid(member, invite)


async def test_link_made_before_removal_admits_other_users(owner, shoot, invite, member, user):
    await delete_member(owner, shoot, member)

    assert (await post_join(user, invite)).status_code == 200


async def test_link_made_after_removal_admits_removed_member(owner, shoot, member):
    await delete_member(owner, shoot, member)

    assert (await post_join(member, await create_invite(owner, shoot))).status_code == 200


async def test_second_removal_invalidates_link_made_after_first(owner, shoot, member):
    await delete_member(owner, shoot, member)
    invite = await create_invite(owner, shoot)
    await post_join(member, invite)

    await delete_member(owner, shoot, member)

    await assert_invite_is_invalid(member, invite)


async def test_editor_who_left_rejoins_as_plain_member(shoot, invite, editor):
    await delete_member(editor, shoot, editor)

    assert (await post_join(editor, invite)).json()["viewer_role"] == "member"
