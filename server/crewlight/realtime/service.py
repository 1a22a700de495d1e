from uuid import UUID

from crewlight.core.database import SessionFactory
from crewlight.core.errors import ApiError
from crewlight.core.events import Audience
from crewlight.realtime.hub import Hub, Subscriber
from crewlight.realtime.schemas import SocketAction, SocketCommand, SocketReply, SocketReplyType
from crewlight.shoots.permissions import require_member


def send_reply(
    subscriber: Subscriber, reply_type: SocketReplyType, shoot_id: UUID | None = None
) -> None:
    subscriber.enqueue_message(SocketReply(type=reply_type, shoot_id=shoot_id).model_dump_json())


async def _join_room(
    session_factory: SessionFactory, hub: Hub, subscriber: Subscriber, user_id: UUID, shoot_id: UUID
) -> None:
    subscriber.pending_shoot_ids.add(shoot_id)
    try:
        async with session_factory() as session:
            await require_member(session, shoot_id, user_id)
    except ApiError:
        subscriber.pending_shoot_ids.discard(shoot_id)
    if shoot_id in subscriber.pending_shoot_ids:
        subscriber.pending_shoot_ids.remove(shoot_id)
        hub.add_subscription(subscriber, (Audience.SHOOT, shoot_id))
        send_reply(subscriber, SocketReplyType.ROOM_JOINED, shoot_id)
    else:
        send_reply(subscriber, SocketReplyType.ROOM_REFUSED, shoot_id)


async def handle_command(
    session_factory: SessionFactory,
    hub: Hub,
    subscriber: Subscriber,
    user_id: UUID,
    command: SocketCommand,
) -> None:
    if command.action is SocketAction.PING:
        send_reply(subscriber, SocketReplyType.PONG)
    elif command.shoot_id is None:
        send_reply(subscriber, SocketReplyType.ROOM_REFUSED)
    elif command.action is SocketAction.JOIN:
        await _join_room(session_factory, hub, subscriber, user_id, command.shoot_id)
    else:
        hub.remove_subscription(subscriber, (Audience.SHOOT, command.shoot_id))
