from uuid import UUID

from sqlalchemy import delete, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.follows.service import delete_follows_between
from crewlight.moderation.blocks import create_block
from crewlight.notifications.models import Notification, NotificationType


async def _delete_notifications_between(
    session: AsyncSession, first_user_id: UUID, second_user_id: UUID
) -> None:
    """Delete the notifications of the applications and invites that a block hides."""
    user_pairs = [(first_user_id, second_user_id), (second_user_id, first_user_id)]
    await session.execute(
        delete(Notification).where(
            tuple_(Notification.user_id, Notification.actor_id).in_(user_pairs),
            Notification.type.in_([NotificationType.APPLICATION, NotificationType.INVITE]),
        )
    )


async def block_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await create_block(session, blocker_id, blocked_id)
    await delete_follows_between(session, blocker_id, blocked_id)
    await _delete_notifications_between(session, blocker_id, blocked_id)
