import pytest

from tests.support.positions import (
    create_application,
    create_position,
    hire_user,
    list_my_applications,
)
from tests.support.shoots import create_draft, create_shoot

NOT_OPEN_REFUSAL = (409, "This position is no longer open.")


def post_application(user, position, **overrides):
    return user.post("/applications", json={"position_id": position["id"], **overrides})


async def test_application_starts_pending_without_shared_contact(application):
    assert (application["status"], application["is_contact_shared"]) == ("pending", False)


@pytest.mark.parametrize(("length", "expected_status_code"), [(1000, 201), (1001, 422)])
async def test_message_is_limited_to_1000_characters(user, position, length, expected_status_code):
    response = await post_application(user, position, message="é" * length)

    assert response.status_code == expected_status_code


async def test_second_application_is_refused(user, position, application):
    assert (await post_application(user, position)).json()["code"] == "duplicate_application"


async def test_apply_fails_after_withdrawal(user, position, application):
    await user.post(f"/applications/{application['id']}/withdraw")

    assert (await post_application(user, position)).json()["code"] == "duplicate_application"


async def test_retry_with_same_id_updates_the_application(user, position, application):
    await create_application(user, position, id=application["id"], message="Own kit.")

    assert [item["message"] for item in await list_my_applications(user)] == ["Own kit."]


async def test_apply_refuses_id_of_another_users_application(member, position, application):
    assert (await post_application(member, position, id=application["id"])).status_code == 409


async def test_owner_cannot_apply(owner, position):
    assert (await post_application(owner, position)).json()["code"] == "own_position"


async def test_apply_fails_when_position_is_closed(owner, user, position):
    await owner.post(f"/positions/{position['id']}/close")

    response = await post_application(user, position)

    assert (response.status_code, response.json()["message"]) == NOT_OPEN_REFUSAL


async def test_apply_fails_when_position_is_filled(owner, user, member, position):
    await hire_user(owner, member, position)

    response = await post_application(user, position)

    assert (response.status_code, response.json()["message"]) == NOT_OPEN_REFUSAL


async def test_position_of_draft_is_not_found(owner, user):
    position = await create_position(owner, await create_draft(owner))

    assert (await post_application(user, position)).status_code == 404


async def test_position_of_private_shoot_is_not_found(owner, user):
    position = await create_position(owner, await create_shoot(owner, visibility="private"))

    assert (await post_application(user, position)).status_code == 404


async def test_retry_after_decision_changes_nothing(owner, user, position, application):
    await owner.post(f"/applications/{application['id']}/reject")

    retried = await create_application(user, position, id=application["id"], message="Own kit.")

    assert retried == application | {"status": "rejected"}
