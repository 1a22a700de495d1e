from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.moderation.blocks import create_block


async def block_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await create_block(session, blocker_id, blocked_id)
