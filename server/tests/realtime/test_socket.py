import json
from datetime import timedelta

from sqlalchemy import text

from crewlight.api.app import create_app
from crewlight.auth.tokens import TokenType, decode_token
from dev.api_client import ApiClient
from tests.support.realtime import (
    connect_socket,
    join_room,
    open_socket,
    receive_close_code,
    receive_message,
)
from tests.support.shoots import create_draft


async def test_room_receives_shoot_update(socket_url, owner, shoot, member):
    async with open_socket(socket_url, member, shoot) as socket:
        await owner.patch(f"/shoots/{shoot['id']}", json={"title": "Low Tide"})

        assert await receive_message(socket) == {
            "type": "shoot.updated",
            "shoot_id": shoot["id"],
            "notification_id": None,
        }


async def test_room_receives_event_from_another_app_instance(socket_url, owner, shoot):
    other_app = create_app()
    async with (
        other_app.router.lifespan_context(other_app),
        open_socket(socket_url, owner, shoot) as socket,
    ):
        await ApiClient(other_app).patch(f"/shoots/{shoot['id']}", json={}, headers=owner.headers)

        assert (await receive_message(socket))["type"] == "shoot.updated"


async def test_room_does_not_receive_events_of_other_shoots(socket_url, owner, shoot, member):
    async with open_socket(socket_url, member, shoot) as socket:
        await create_draft(owner)
        await owner.patch(f"/shoots/{shoot['id']}", json={})

        assert (await receive_message(socket))["shoot_id"] == shoot["id"]


async def test_room_refuses_non_member(socket_url, user, shoot):
    async with open_socket(socket_url, user) as socket:
        assert (await join_room(socket, shoot))["type"] == "room.refused"


async def test_ping_is_answered(socket_url, user):
    async with open_socket(socket_url, user) as socket:
        await socket.send(json.dumps({"action": "ping"}))

        assert (await receive_message(socket))["type"] == "pong"


async def test_invalid_token_closes_socket(app, socket_url):
    async with connect_socket(socket_url, "invalid") as socket:
        assert await receive_close_code(socket) == 4401


async def test_logout_closes_socket(socket_url, user):
    async with open_socket(socket_url, user) as socket:
        await user.post("/auth/logout", json={"refresh_token": user.refresh_token})

        assert await receive_close_code(socket) == 4401


async def test_token_expiry_closes_socket(socket_url, user, time_machine):
    expires_at = decode_token(TokenType.ACCESS, user.access_token).expires_at
    # The stopped clock keeps the token valid for the handshake, so only the expiry timer closes.
    time_machine.move_to(expires_at - timedelta(milliseconds=1), tick=False)

    async with connect_socket(socket_url, user.access_token) as socket:
        assert await receive_close_code(socket) == 4401


async def test_oversized_message_closes_socket(socket_url, user):
    async with open_socket(socket_url, user) as socket:
        await socket.send("a" * 4097)

        assert await receive_close_code(socket) == 1009


async def test_events_resume_after_listener_loses_its_connection(app, socket_url, owner, shoot):
    async with open_socket(socket_url, owner) as socket, app.state.session_factory() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND application_name = 'crewlight-listener'"
            )
        )
        assert await receive_close_code(socket) == 1013

    async with open_socket(socket_url, owner, shoot) as socket:
        await owner.patch(f"/shoots/{shoot['id']}", json={})

        assert (await receive_message(socket))["type"] == "shoot.updated"
