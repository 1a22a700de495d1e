from uuid import uuid4

import pytest
from sqlalchemy import update

from crewlight.auth.models import AttemptCounter
from tests.support.crew import delete_member
from tests.support.invites import create_invite, post_join
from tests.support.notifications import list_notifications
from tests.support.profiles import HIDE_USER_FUNCTIONS
from tests.support.shoots import add_member, create_draft
from tests.support.users import create_user


async def post_direct_invite(owner, shoot, invitee):
    return await owner.post(f"/users/{invitee.id}/invites", json={"shoot_id": shoot["id"]})


async def send_direct_invite(owner, shoot, invitee):
    """Return the invite as the invitee's newest notification gives it."""
    (await post_direct_invite(owner, shoot, invitee)).raise_for_status()
    notification = (await list_notifications(invitee, "invite"))[0]
    return {"token": notification["target_path"].removeprefix("/invite/")}


async def test_invitee_is_notified(owner, user):
    shoot = await create_draft(owner, start_date="2090-03-08", end_date="2090-03-08")

    await post_direct_invite(owner, shoot, user)

    [notification] = await list_notifications(user, "invite")
    assert (notification["title"], notification["body"]) == (
        "Inès Morvan invited you to The Last Keeper",
        "8 Mar 2090 · Brest",
    )


async def test_invitee_is_mailed_link_to_invite(owner, shoot, user, read_mails):
    invite = await send_direct_invite(owner, shoot, user)

    [mail] = await read_mails(user.email)
    assert mail.button.url.endswith(invite["token"])


async def test_direct_invite_admits_member_removed_earlier(owner, shoot, member):
    await create_invite(owner, shoot)
    await delete_member(owner, shoot, member)

    invite = await send_direct_invite(owner, shoot, member)

    assert (await post_join(member, invite)).status_code == 200


async def test_unused_direct_invite_is_replaced_after_removal(app, owner, shoot, user):
    await send_direct_invite(owner, shoot, user)
    await add_member(app, shoot, user)
    await delete_member(owner, shoot, user)

    invite = await send_direct_invite(owner, shoot, user)

    assert (await post_join(user, invite)).status_code == 200


async def test_direct_invite_admits_nobody_else(app, owner, shoot, user):
    invite = await send_direct_invite(owner, shoot, user)

    assert (await post_join(await create_user(app), invite)).json()["code"] == "invalid_invite"


async def test_direct_invite_outlives_revocation_of_shared_link(owner, shoot, invite, user):
    direct_invite = await send_direct_invite(owner, shoot, user)

    await owner.delete(f"/invites/{invite['token']}")

    assert (await post_join(user, direct_invite)).status_code == 200


async def test_repeated_invite_notifies_once(owner, shoot, user):
    await send_direct_invite(owner, shoot, user)
    await send_direct_invite(owner, shoot, user)

    assert len(await list_notifications(user, "invite")) == 1


async def test_fourth_invite_to_one_user_in_a_day_is_refused(owner, user):
    for _ in range(3):
        await send_direct_invite(owner, await create_draft(owner), user)

    response = await post_direct_invite(owner, await create_draft(owner), user)

    assert response.status_code == 429
    assert "3 to the same person" in response.json()["message"]


async def test_101st_invite_in_a_day_is_refused(app, owner, shoot, user):
    await send_direct_invite(owner, shoot, await create_user(app))
    async with app.state.session_factory.begin() as session:
        await session.execute(update(AttemptCounter).values(attempt_count=99))
    await send_direct_invite(owner, shoot, await create_user(app))

    response = await post_direct_invite(owner, shoot, user)

    assert response.status_code == 429
    assert "100 invites a day" in response.json()["message"]


async def test_member_cannot_be_invited(owner, shoot, member):
    response = await post_direct_invite(owner, shoot, member)

    assert response.json()["message"] == "Luc Petit is already on this shoot."


@pytest.mark.parametrize("hide_user", HIDE_USER_FUNCTIONS)
async def test_blocked_or_suspended_user_cannot_be_invited(app, owner, shoot, user, hide_user):
    await hide_user(app, owner, user)

    assert (await post_direct_invite(owner, shoot, user)).json()["code"] == "user_not_found"


async def test_unknown_user_cannot_be_invited(owner, shoot):
    response = await owner.post(f"/users/{uuid4()}/invites", json={"shoot_id": shoot["id"]})

    assert response.json()["code"] == "user_not_found"


async def test_wrapped_shoot_refuses_direct_invite(owner, shoot, user):
    await owner.post(f"/shoots/{shoot['id']}/wrap")

    assert (await post_direct_invite(owner, shoot, user)).json()["code"] == "shoot_wrapped"


async def test_invitable_shoots_give_status_of_invitee(app, owner, user):
    await create_draft(owner, title="Granite")
    await send_direct_invite(owner, await create_draft(owner, title="Low Tide"), user)
    await add_member(app, await create_draft(owner, title="Terminus"), user)

    items = (await owner.get(f"/users/{user.id}/invitable-shoots")).json()["items"]

    assert {item["title"]: item["invitee_status"] for item in items} == {
        "Granite": "not_invited",
        "Low Tide": "invited",
        "Terminus": "member",
    }


async def test_invitable_shoots_exclude_wrapped_shoot(owner, shoot, user):
    await owner.post(f"/shoots/{shoot['id']}/wrap")

    assert (await owner.get(f"/users/{user.id}/invitable-shoots")).json()["items"] == []


async def test_invitable_shoots_exclude_shoot_of_another_owner(editor, user):
    assert (await editor.get(f"/users/{user.id}/invitable-shoots")).json()["items"] == []
