import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 20


def connect_socket(socket_url, access_token):
    return connect(socket_url, subprotocols=["bearer", access_token], proxy=None)


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_until(socket, message_type):
    """Return the messages up to and including the first one of `message_type`."""
    messages = [await receive_message(socket)]
    while messages[-1]["type"] != message_type:
        messages.append(await receive_message(socket))
    return messages


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return socket.close_code


async def join_room(socket, shoot):
    await socket.send(json.dumps({"action": "join", "shoot_id": shoot["id"]}))
    # An event committed just before the socket opened can still precede the reply.
    while not (message := await receive_message(socket))["type"].startswith("room."):
        continue
    return message


@asynccontextmanager
async def open_socket(socket_url, user, shoot=None):
    """Yield a ready socket of `user`, in the room of `shoot` if one is given."""
    async with connect_socket(socket_url, user.access_token) as socket:
        await receive_until(socket, "ready")
        if shoot:
            assert (await join_room(socket, shoot))["type"] == "room.joined"
        yield socket
