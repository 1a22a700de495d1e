import pytest

from tests.support.notifications import list_notifications
from tests.support.positions import (
    create_position,
    list_my_applications,
    list_positions,
    list_received_applications,
)
from tests.support.profiles import insert_block, insert_reverse_block
from tests.support.shoots import add_member


@pytest.fixture(autouse=True, params=[insert_block, insert_reverse_block])
async def block(request, app, owner, user, application):
    await request.param(app, owner, user)


async def test_block_hides_application_from_owner(owner, shoot, position):
    assert await list_received_applications(owner, position) == []
    assert (await list_positions(owner, shoot))[0]["pending_application_count"] == 0


async def test_block_hides_application_from_applicant(user):
    assert await list_my_applications(user) == []
    assert (await user.get("/applications/pending-count")).json()["pending_count"] == 0


async def test_block_prevents_accept(owner, application):
    assert (await owner.post(f"/applications/{application['id']}/accept")).status_code == 404


async def test_block_prevents_applying(owner, user, shoot):
    position = await create_position(owner, shoot)

    response = await user.post("/applications", json={"position_id": position["id"]})

    assert response.status_code == 404


async def test_block_prevents_applying_as_member(app, owner, user, shoot):
    await add_member(app, shoot, user)
    position = await create_position(owner, shoot)

    response = await user.post("/applications", json={"position_id": position["id"]})

    assert response.json()["code"] == "position_not_open"


async def test_block_suppresses_closing_notification(owner, user, position):
    await owner.post(f"/positions/{position['id']}/close")

    assert await list_notifications(user, "application") == []
