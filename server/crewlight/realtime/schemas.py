"""The socket protocol. The OpenAPI file includes these schemas."""

from enum import IntEnum, StrEnum
from uuid import UUID

from crewlight.core.schemas import Schema


class CloseCode(IntEnum):
    INVALID_MESSAGE = 1008
    MESSAGE_TOO_LARGE = 1009
    # Events may have been missed: the client reconnects and refetches.
    TRY_AGAIN = 1013
    NOT_AUTHENTICATED = 4401


class SocketAction(StrEnum):
    JOIN = "join"
    LEAVE = "leave"
    PING = "ping"


class SocketCommand(Schema):
    action: SocketAction
    shoot_id: UUID | None = None


class SocketReplyType(StrEnum):
    READY = "ready"
    ROOM_JOINED = "room.joined"
    ROOM_REFUSED = "room.refused"
    PONG = "pong"


class SocketReply(Schema):
    type: SocketReplyType
    shoot_id: UUID | None
