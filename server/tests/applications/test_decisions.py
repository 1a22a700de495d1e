from uuid import uuid4

import pytest

from crewlight.shoots.memberships import MAX_MEMBERS_PER_SHOOT
from tests.support.positions import (
    create_position,
    hire_user,
    list_my_applications,
    list_positions,
)
from tests.support.shoots import insert_members
from tests.support.users import create_user


async def test_accept_adds_member_with_position_trade_as_role(owner, user, shoot, position):
    await hire_user(owner, user, position)

    [my_shoot] = (await user.get("/shoots")).json()["items"]
    assert (my_shoot["id"], my_shoot["role_label"]) == (shoot["id"], "Boom operator")


async def test_accept_keeps_the_membership_of_an_existing_member(owner, member, position):
    await hire_user(owner, member, position)

    [my_shoot] = (await member.get("/shoots")).json()["items"]
    assert my_shoot["role_label"] == "Electrician"


@pytest.mark.parametrize(("headcount", "expected_status"), [(1, "filled"), (2, "open")])
async def test_accept_fills_position_at_headcount(owner, user, shoot, headcount, expected_status):
    await hire_user(owner, user, await create_position(owner, shoot, headcount=headcount))

    [position] = await list_positions(owner, shoot)
    assert (position["filled_count"], position["status"]) == (1, expected_status)


async def test_accept_fails_when_position_is_filled(app, owner, position, application):
    await hire_user(owner, await create_user(app), position)

    response = await owner.post(f"/applications/{application['id']}/accept")

    assert (response.status_code, response.json()["code"]) == (409, "position_filled")


async def test_accept_fails_when_position_is_closed(owner, position, application):
    await owner.post(f"/positions/{position['id']}/close")

    response = await owner.post(f"/applications/{application['id']}/accept")

    assert response.json()["code"] == "position_not_open"


async def test_accept_at_member_limit_changes_nothing(app, owner, shoot, application):
    await insert_members(app, shoot, MAX_MEMBERS_PER_SHOOT - 1)

    response = await owner.post(f"/applications/{application['id']}/accept")

    [position] = await list_positions(owner, shoot)
    assert response.json()["code"] == "member_limit_reached"
    assert (position["filled_count"], position["pending_application_count"]) == (0, 1)


async def test_reject_adds_no_member(owner, user, application):
    response = await owner.post(f"/applications/{application['id']}/reject")

    assert response.json()["status"] == "rejected"
    assert (await user.get("/shoots")).json()["items"] == []


@pytest.mark.parametrize("first_action", ["accept", "reject"])
@pytest.mark.parametrize("second_action", ["accept", "reject"])
async def test_decision_is_final(owner, application, first_action, second_action):
    await owner.post(f"/applications/{application['id']}/{first_action}")

    response = await owner.post(f"/applications/{application['id']}/{second_action}")

    assert response.json()["code"] == "application_answered"


async def test_applicant_cannot_accept_own_application(user, application):
    assert (await user.post(f"/applications/{application['id']}/accept")).status_code == 403


async def test_withdraw_marks_pending_application_withdrawn(user, application):
    await user.post(f"/applications/{application['id']}/withdraw")

    assert [item["status"] for item in await list_my_applications(user)] == ["withdrawn"]


@pytest.mark.parametrize("action", ["accept", "reject"])
async def test_withdraw_fails_after_decision(owner, user, application, action):
    await owner.post(f"/applications/{application['id']}/{action}")

    response = await user.post(f"/applications/{application['id']}/withdraw")

    assert (response.status_code, response.json()["code"]) == (409, "application_answered")


async def test_accept_fails_after_withdrawal(owner, user, application):
    await user.post(f"/applications/{application['id']}/withdraw")

    response = await owner.post(f"/applications/{application['id']}/accept")

    assert response.json()["code"] == "application_withdrawn"


async def test_only_the_applicant_withdraws(owner, application):
    response = await owner.post(f"/applications/{application['id']}/withdraw")

    assert response.json()["code"] == "applicant_required"


@pytest.mark.parametrize("action", ["accept", "reject", "withdraw"])
async def test_unknown_application_is_not_found(owner, action):
    assert (await owner.post(f"/applications/{uuid4()}/{action}")).status_code == 404
