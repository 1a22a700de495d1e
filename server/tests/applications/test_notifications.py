import pytest

from tests.support.notifications import list_notifications
from tests.support.positions import create_application, create_position, hire_user
from tests.support.realtime import open_socket, receive_until

DECISION_TITLES = {
    "accept": "You're on the crew of The Last Keeper",
    "reject": "Not selected for The Last Keeper",
}


async def list_titles(user):
    return [item["title"] for item in await list_notifications(user, "application")]


async def test_application_notifies_owner(owner, shoot, application):
    [notification] = await list_notifications(owner, "application")

    assert notification["title"] == "Maëlle Guérin applied"
    assert notification["target_path"] == f"/shoot/{shoot['id']}?tab=positions"


async def test_application_publishes_event_to_owner(owner, user, shoot, position, socket_url):
    async with open_socket(socket_url, owner) as socket:
        await create_application(user, position)

        messages = await receive_until(socket, "applications.changed")

    assert messages[-1]["shoot_id"] == shoot["id"]


async def test_withdrawal_notifies_owner(owner, user, application):
    await user.post(f"/applications/{application['id']}/withdraw")

    assert (await list_titles(owner))[0] == "Maëlle Guérin withdrew their application"


@pytest.mark.parametrize(("action", "expected_title"), DECISION_TITLES.items())
async def test_decision_notifies_applicant(owner, user, application, action, expected_title):
    await owner.post(f"/applications/{application['id']}/{action}")

    assert await list_titles(user) == [expected_title]


@pytest.mark.parametrize(("action", "expected_title"), DECISION_TITLES.items())
async def test_decision_is_mailed_to_applicant(
    owner, user, application, read_mails, action, expected_title
):
    await owner.post(f"/applications/{application['id']}/{action}")

    assert expected_title in [mail.subject for mail in await read_mails(user.email)]


async def test_filling_position_notifies_pending_applicant(
    owner, user, member, position, application
):
    await hire_user(owner, member, position)

    assert await list_titles(user) == ["Position filled: Boom operator"]


async def test_filling_by_lower_headcount_notifies_pending_applicant(owner, user, member, shoot):
    position = await create_position(owner, shoot, headcount=2)
    await create_application(user, position)
    await hire_user(owner, member, position)

    await owner.patch(f"/positions/{position['id']}", json={"headcount": 1})

    assert await list_titles(user) == ["Position filled: Gaffer"]


async def test_closing_twice_notifies_pending_applicant_once(owner, user, position, application):
    for _ in range(2):
        await owner.post(f"/positions/{position['id']}/close")

    assert await list_titles(user) == ["Position closed: Boom operator"]


@pytest.mark.parametrize("action", ["wrap", "archive"])
async def test_ending_shoot_notifies_applicant_to_two_positions_once(
    owner, user, shoot, application, action
):
    await create_application(user, await create_position(owner, shoot))

    await owner.post(f"/shoots/{shoot['id']}/{action}")

    assert await list_titles(user) == ["The Last Keeper is no longer hiring"]


async def test_wrap_skips_applicant_to_closed_position(owner, user, shoot, position, application):
    await owner.post(f"/positions/{position['id']}/close")

    await owner.post(f"/shoots/{shoot['id']}/wrap")

    assert await list_titles(user) == ["Position closed: Boom operator"]
