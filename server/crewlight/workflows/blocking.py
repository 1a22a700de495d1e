from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.follows.service import unfollow_user
from crewlight.invites.direct_invites import revoke_direct_invites
from crewlight.moderation.blocks import create_block
from crewlight.notifications.models import Notification, NotificationType
from crewlight.positions.models import Position
from crewlight.shoots.models import Shoot


async def _delete_notifications(session: AsyncSession, sender_id: UUID, recipient_id: UUID) -> None:
    """Delete the notifications of the applications, invites and listings that a block hides."""
    is_application_or_invite = (Notification.actor_id == sender_id) & Notification.type.in_(
        [NotificationType.APPLICATION, NotificationType.INVITE]
    )
    position_ids = select(Position.id).join(Shoot).where(Shoot.owner_id == sender_id)
    is_match_alert = (Notification.type == NotificationType.MATCH) & Notification.target_id.in_(
        position_ids
    )
    await session.execute(
        delete(Notification).where(
            Notification.user_id == recipient_id, is_application_or_invite | is_match_alert
        )
    )


async def block_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await create_block(session, blocker_id, blocked_id)
    # Sorted, so that two users who block each other at once lock rows in the same order.
    for user_id, other_user_id in sorted([(blocker_id, blocked_id), (blocked_id, blocker_id)]):
        await unfollow_user(session, user_id, other_user_id)
        await revoke_direct_invites(session, user_id, other_user_id)
        await _delete_notifications(session, user_id, other_user_id)
