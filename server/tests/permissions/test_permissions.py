import re

import pytest

from tests.permissions.routes import ALL_ROLES, MEMBERS, ROUTES, VIEWERS
from tests.support.realtime import join_room, open_socket

ALLOWED_CASES = [(route, role) for route in ROUTES for role in route.allowed_roles]


def describe_operation(method, path):
    return f"{method.upper()} " + re.sub(r"\{\w+\}|original|preview|thumbnail", "*", path)


@pytest.mark.parametrize(("route", "role"), ALLOWED_CASES, ids=str)
async def test_route_admits_allowed_role(request_route, route, role):
    assert await request_route(route, role) in (200, 201, 204)


@pytest.mark.parametrize("route", ROUTES, ids=str)
async def test_route_refuses_every_other_role(request_route, route):
    refused_roles = [role for role in ALL_ROLES if role not in route.allowed_roles]

    status_codes = {role: await request_route(route, role) for role in refused_roles}

    assert status_codes == dict.fromkeys(refused_roles, 403) | {"signed_out": 401}


@pytest.mark.parametrize("role", ["removed_member", "non_member"])
async def test_private_shoot_is_not_found_on_any_route(request_route, owner, shoot, role):
    await owner.patch(f"/shoots/{shoot['id']}", json={"visibility": "private"})

    status_codes = {str(route): await request_route(route, role) for route in ROUTES}

    assert status_codes == dict.fromkeys(map(str, ROUTES), 404)


async def test_archived_shoot_refuses_every_write(request_route, owner, shoot):
    await owner.post(f"/shoots/{shoot['id']}/archive")
    # A calendar link is signed, not stored.
    writes = [route for route in ROUTES if route.method != "GET" and "calendar" not in route.path]

    status_codes = {str(route): await request_route(route, "owner") for route in writes}

    assert status_codes == dict.fromkeys(map(str, writes), 409)


@pytest.mark.parametrize("role", VIEWERS)
async def test_room_admits_members_only(socket_url, get_client, shoot, role):
    async with open_socket(socket_url, await get_client(role)) as socket:
        reply = await join_room(socket, shoot)

    assert reply["type"] == ("room.joined" if role in MEMBERS else "room.refused")


def test_suite_lists_every_route_with_shoot_resource_in_path(app):
    shoot_resource = re.compile(r"\{(shoot|position|application|document)_id\}|schedule-entries")
    declared_operations = {
        describe_operation(method, path)
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if shoot_resource.search(path)
    }
    listed_operations = {describe_operation(route.method, route.path) for route in ROUTES}

    # Access to these two depends on being an applicant, which their own suites test.
    assert declared_operations - listed_operations == {
        "GET /listings/*",
        "POST /applications/*/withdraw",
    }
