import pytest

from tests.support.positions import create_application, list_received_applications
from tests.support.profiles import suspend_user
from tests.support.shoots import add_member, create_shoot
from tests.support.users import create_user

PHONE = "+33639981234"


@pytest.fixture
async def user(app):
    return await create_user(app, phone=PHONE)


async def test_contact_is_hidden_by_default(owner, position, application):
    [item] = await list_received_applications(owner, position)

    assert (item["phone"], item["email"]) == (None, None)


async def test_shared_contact_reaches_owner(owner, user, position):
    await create_application(user, position, is_contact_shared=True)

    [item] = await list_received_applications(owner, position)

    assert (item["phone"], item["email"]) == (PHONE, user.email)


async def test_withdrawal_hides_shared_contact(owner, user, position):
    application = await create_application(user, position, is_contact_shared=True)
    await user.post(f"/applications/{application['id']}/withdraw")

    [item] = await list_received_applications(owner, position)

    assert (item["phone"], item["email"]) == (None, None)


async def test_applicants_have_their_own_badges(app, owner, user, member, position, application):
    await create_application(member, position)
    shared_shoot = await create_shoot(owner)
    await add_member(app, shared_shoot, user)
    await owner.post(f"/shoots/{shared_shoot['id']}/wrap")

    items = await list_received_applications(owner, position)

    badges = [(item["wrapped_shoot_count"], item["has_worked_with_viewer"]) for item in items]
    assert badges == [(1, True), (0, False)]


async def test_response_omits_overlapping_shoot_of_applicant(owner, user, position, application):
    await create_shoot(user, title="Project Blue")

    [item] = await list_received_applications(owner, position)

    assert "Project Blue" not in str(item)


async def test_pages_list_pending_before_answered(owner, member, position, application):
    await owner.post(f"/applications/{application['id']}/reject")
    await create_application(member, position)
    path = f"/positions/{position['id']}/applications"

    first_page = (await owner.get(path, params={"limit": 1})).json()
    second_page = (await owner.get(path, params={"cursor": first_page["next_cursor"]})).json()

    items = first_page["items"] + second_page["items"]
    assert [item["status"] for item in items] == ["pending", "rejected"]


async def test_suspended_applicant_is_hidden(app, owner, user, member, position, application):
    await create_application(member, position)

    await suspend_user(app, owner, user)

    items = await list_received_applications(owner, position)
    assert [item["applicant_id"] for item in items] == [member.id]


async def test_editor_cannot_list_applications(editor, position):
    assert (await editor.get(f"/positions/{position['id']}/applications")).status_code == 403
