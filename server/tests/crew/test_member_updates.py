import pytest

from tests.support.accounts import put_email
from tests.support.crew import find_member, patch_member
from tests.support.notifications import list_notifications
from tests.support.realtime import open_socket, receive_until


@pytest.mark.parametrize(
    ("role_label", "expected_trade"),
    [
        ("key_grip", "key_grip"),
        ("Key grip", "key_grip"),
        ("  KEY   GRIP ", "key_grip"),
        ("chef electricien", "gaffer"),
        ("Cheffe électricienne", "gaffer"),
        ("Coordinateur d’intimité", "intimacy_coordinator"),
    ],
)
async def test_role_that_names_a_trade_is_stored_as_that_trade(
    owner, shoot, member, role_label, expected_trade
):
    await patch_member(owner, shoot, member, role_label=role_label)

    assert (await find_member(owner, shoot, member))["trade"] == expected_trade


@pytest.mark.parametrize("role_label", ["Boat skipper", "Gaffer {2nd unit}", "🎬"])
async def test_free_text_role_is_kept_as_typed(owner, shoot, member, role_label):
    updated_member = (await patch_member(owner, shoot, member, role_label=role_label)).json()

    assert (updated_member["role_label"], updated_member["department_id"]) == (role_label, "other")


@pytest.mark.parametrize(
    ("role_label", "expected_message"),
    [("  ", "Fill in this field."), ("x" * 61, "Use at most 60 characters.")],
)
async def test_invalid_role_is_refused(owner, shoot, member, role_label, expected_message):
    response = await patch_member(owner, shoot, member, role_label=role_label)

    assert response.json()["fields"] == {"role_label": expected_message}


async def test_owner_makes_member_an_editor(owner, shoot, member):
    await patch_member(owner, shoot, member, is_editor=True)

    assert (await member.get(f"/shoots/{shoot['id']}")).json()["viewer_role"] == "editor"


async def test_role_change_keeps_editor_permission(owner, shoot, editor):
    response = await patch_member(owner, shoot, editor, role_label="grip")

    assert response.json()["is_editor"] is True


async def test_owner_changes_own_role(owner, shoot):
    response = await patch_member(owner, shoot, owner, role_label="director")

    assert response.json()["role_label"] == "Director"


async def test_editor_permission_of_owner_cannot_change(owner, shoot):
    response = await patch_member(owner, shoot, owner, is_editor=True)

    assert response.json()["code"] == "owner_membership_required"


async def test_update_of_non_member_is_refused(owner, shoot, user):
    response = await patch_member(owner, shoot, user, is_editor=True)

    assert (response.status_code, response.json()["code"]) == (404, "member_not_found")


@pytest.mark.parametrize(
    ("changes", "expected_titles"),
    [
        ({"role_label": "gaffer"}, ["Your role is now Gaffer"]),
        ({"is_editor": True}, ["You can now edit the schedule and documents"]),
        ({"role_label": "Electrician", "is_editor": False}, []),
    ],
)
async def test_member_is_notified_of_actual_changes(owner, shoot, member, changes, expected_titles):
    await patch_member(owner, shoot, member, **changes)

    assert [item["title"] for item in await list_notifications(member, "shoot")] == expected_titles


async def test_update_reaches_room_of_shoot(socket_url, owner, shoot, member, editor):
    async with open_socket(socket_url, editor, shoot) as socket:
        await patch_member(owner, shoot, member, role_label="gaffer")

        assert (await receive_until(socket, "crew.changed"))[-1]["shoot_id"] == shoot["id"]


def patch_phone(user):
    return user.patch("/users/me", json={"phone": "+33639981234"})


@pytest.mark.parametrize("send_request", [patch_phone, put_email])
async def test_contact_change_reaches_room_of_shoot(socket_url, owner, shoot, member, send_request):
    async with open_socket(socket_url, owner, shoot) as socket:
        (await send_request(member)).raise_for_status()

        assert (await receive_until(socket, "crew.changed"))[-1]["shoot_id"] == shoot["id"]
