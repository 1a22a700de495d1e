import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError
from starlette.websockets import WebSocketState

from crewlight.auth.errors import NotAuthenticatedError
from crewlight.auth.tokens import TokenType, decode_token
from crewlight.core.clock import get_current_time
from crewlight.core.events import Audience
from crewlight.realtime.hub import Hub, Subscriber
from crewlight.realtime.schemas import CloseCode, SocketCommand, SocketReplyType
from crewlight.realtime.service import handle_command, send_reply
from crewlight.users.authentication import authenticate_token

router = APIRouter()

# The client offers the subprotocols ["bearer", <access token>], which keeps the token out of URLs.
SUBPROTOCOL = "bearer"
MAX_MESSAGE_BYTES = 4096
LISTENER_TIMEOUT_SECONDS = 5
CLOSE_REASONS = {CloseCode.MESSAGE_TOO_LARGE: f"Message exceeds {MAX_MESSAGE_BYTES} bytes"}


async def _receive_commands(
    websocket: WebSocket, subscriber: Subscriber, user_id: UUID
) -> CloseCode:
    state = websocket.app.state
    while True:
        message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        text = message.get("text") or ""
        if len(text.encode()) > MAX_MESSAGE_BYTES:
            return CloseCode.MESSAGE_TOO_LARGE
        try:
            command = SocketCommand.model_validate_json(text)
        except ValidationError:
            return CloseCode.INVALID_MESSAGE
        await handle_command(state.session_factory, state.hub, subscriber, user_id, command)


async def _send_messages(websocket: WebSocket, subscriber: Subscriber) -> CloseCode:
    while isinstance(message := await subscriber.queue.get(), str):
        await websocket.send_text(message)
    return message


async def _run_connection(
    websocket: WebSocket, hub: Hub, subscriber: Subscriber, access_token: str
) -> CloseCode:
    claims = decode_token(TokenType.ACCESS, access_token)
    await asyncio.wait_for(hub.listening.wait(), LISTENER_TIMEOUT_SECONDS)
    # Subscribing before the session lookup leaves no interval in which a sign-out is missed.
    hub.add_subscription(subscriber, (Audience.AUTH_SESSION, claims.auth_session_id))
    async with websocket.app.state.session_factory() as session:
        await authenticate_token(session, access_token)
    hub.add_subscription(subscriber, (Audience.USER, claims.account_id))
    send_reply(subscriber, SocketReplyType.READY)

    tasks = [
        asyncio.create_task(_receive_commands(websocket, subscriber, claims.account_id)),
        asyncio.create_task(_send_messages(websocket, subscriber)),
    ]
    seconds_until_expiry = (claims.expires_at - get_current_time()).total_seconds()
    try:
        done, _ = await asyncio.wait(
            tasks, timeout=seconds_until_expiry, return_when=asyncio.FIRST_COMPLETED
        )
    finally:
        for task in tasks:
            task.cancel()
    return done.pop().result() if done else CloseCode.NOT_AUTHENTICATED


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket) -> None:
    subprotocols: list[str] = websocket.scope["subprotocols"]
    has_token = SUBPROTOCOL in subprotocols
    # A client sees the close code only if the handshake was accepted.
    await websocket.accept(SUBPROTOCOL if has_token else None)
    hub, subscriber = websocket.app.state.hub, Subscriber()
    try:
        access_token = subprotocols[-1] if has_token else ""
        close_code = await _run_connection(websocket, hub, subscriber, access_token)
    except NotAuthenticatedError:
        close_code = CloseCode.NOT_AUTHENTICATED
    except (TimeoutError, SQLAlchemyError):
        close_code = CloseCode.TRY_AGAIN
    except WebSocketDisconnect:
        return
    finally:
        hub.remove_subscriber(subscriber)
    if websocket.client_state is WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code, CLOSE_REASONS.get(close_code))
