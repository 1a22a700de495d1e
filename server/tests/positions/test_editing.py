import asyncio
from uuid import uuid4

import pytest

from crewlight.positions.service import MAX_POSITIONS_PER_SHOOT
from tests.support.positions import (
    build_position_body,
    create_position,
    hire_user,
    insert_positions,
    list_positions,
)
from tests.support.realtime import open_socket, receive_until
from tests.support.shoots import create_shoot


async def test_create_position_takes_defaults_from_shoot(owner):
    shoot = await create_shoot(owner, region="GB")

    position = await create_position(owner, shoot)

    assert (position["currency"], position["available_from"]) == ("GBP", shoot["start_date"])


async def test_create_position_stores_every_field(owner, shoot):
    values = {
        "kind": "casting",
        "trade": "actor",
        "title": "The keeper",
        "description": "Playing age 60.\nFew words.",
        "day_rate": "400.00",
        "currency": "CHF",
        "available_from": shoot["end_date"],
        "headcount": 2,
    }

    await create_position(owner, shoot, **values)

    [position] = await list_positions(owner, shoot)
    assert position.items() >= {**values, "status": "open", "filled_count": 0}.items()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("trade", "astronaut"),
        ("title", " "),
        ("title", "a" * 81),
        ("description", "a" * 2001),
        ("currency", "XXX"),
        ("available_from", "9999-01-01"),
        ("headcount", 0),
        ("headcount", 51),
    ],
)
async def test_create_position_reports_invalid_field(owner, shoot, field, value):
    response = await owner.post("/positions", json=build_position_body(shoot, **{field: value}))

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_concurrent_retries_create_one_position(owner, shoot):
    position_id = str(uuid4())

    await asyncio.gather(*(create_position(owner, shoot, id=position_id) for _ in range(3)))

    assert [position["id"] for position in await list_positions(owner, shoot)] == [position_id]


async def test_retried_create_applies_edited_values(owner, shoot):
    position = await create_position(owner, shoot, day_rate="300")

    retried = await create_position(owner, shoot, id=position["id"], day_rate="320")

    assert retried["day_rate"] == "320.00"


async def test_create_position_refuses_id_of_another_shoots_position(owner, user, shoot):
    position = await create_position(owner, shoot)
    body = build_position_body(await create_shoot(user), id=position["id"])

    assert (await user.post("/positions", json=body)).status_code == 409


async def test_create_position_fails_at_limit(app, owner, shoot):
    await insert_positions(app, shoot, MAX_POSITIONS_PER_SHOOT - 1)
    await create_position(owner, shoot)

    response = await owner.post("/positions", json=build_position_body(shoot))

    assert response.json()["message"] == "This shoot has reached the limit of 200 positions."


async def test_create_position_fails_after_wrap(owner, shoot):
    await owner.post(f"/shoots/{shoot['id']}/wrap")

    response = await owner.post("/positions", json=build_position_body(shoot))

    assert response.json()["code"] == "shoot_wrapped"


async def test_create_position_publishes_event_to_room(owner, member, shoot, socket_url):
    async with open_socket(socket_url, member, shoot) as socket:
        await create_position(owner, shoot)

        messages = await receive_until(socket, "positions.changed")

    assert messages[-1]["shoot_id"] == shoot["id"]


async def test_update_position_keeps_omitted_fields(owner, shoot):
    position = await create_position(owner, shoot, day_rate="320")

    response = await owner.patch(f"/positions/{position['id']}", json={"title": "Night gaffer"})

    assert response.json() == position | {"title": "Night gaffer"}


@pytest.mark.parametrize(
    ("day_rate", "expected_day_rate"), [("350,50", "350.50"), ("", None), (None, None)]
)
async def test_update_position_replaces_day_rate(owner, shoot, day_rate, expected_day_rate):
    position = await create_position(owner, shoot, day_rate="320")

    response = await owner.patch(f"/positions/{position['id']}", json={"day_rate": day_rate})

    assert response.json()["day_rate"] == expected_day_rate


async def test_headcount_cannot_go_below_filled_count(owner, user, member, shoot):
    position = await create_position(owner, shoot, headcount=3)
    for applicant in (user, member):
        await hire_user(owner, applicant, position)

    response = await owner.patch(f"/positions/{position['id']}", json={"headcount": 1})

    assert response.json()["fields"] == {
        "headcount": "You have already accepted 2 people for this position."
    }


async def test_update_unknown_position_is_not_found(owner):
    assert (await owner.patch(f"/positions/{uuid4()}", json={})).status_code == 404
