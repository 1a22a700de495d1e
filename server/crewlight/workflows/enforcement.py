"""Operator actions. A shoot is hidden while it has a takedown or its owner is suspended."""

from uuid import UUID

from sqlalchemy import Uuid, delete, exists, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.locking import lock_account
from crewlight.auth.models import Account, AuthSession
from crewlight.auth.sessions import end_auth_sessions
from crewlight.moderation import predicates
from crewlight.moderation.models import ShootTakedown
from crewlight.shoots.models import Shoot
from crewlight.shoots.permissions import lock_shoot
from crewlight.workflows.listing_sync import sync_listings


async def _update_hidden_flag(session: AsyncSession, shoot: Shoot) -> None:
    has_takedown = exists().where(ShootTakedown.shoot_id == shoot.id)
    is_owner_suspended = predicates.is_suspended(literal(shoot.owner_id, Uuid))
    shoot.is_hidden = bool(await session.scalar(select(has_takedown | is_owner_suspended)))
    await sync_listings(session, shoot)


async def set_account_suspended(
    session: AsyncSession, account_id: UUID, *, is_suspended: bool
) -> Account:
    account = await lock_account(session, account_id)
    account.is_suspended = is_suspended
    if is_suspended:
        await end_auth_sessions(session, AuthSession.account_id == account_id)
    shoot_ids = await session.scalars(
        select(Shoot.id).where(Shoot.owner_id == account_id).order_by(Shoot.id)
    )
    for shoot_id in shoot_ids.all():
        await _update_hidden_flag(session, await lock_shoot(session, shoot_id))
    return account


async def set_shoot_hidden(session: AsyncSession, shoot_id: UUID, *, is_hidden: bool) -> Shoot:
    shoot = await lock_shoot(session, shoot_id)
    if is_hidden:
        await session.merge(ShootTakedown(shoot_id=shoot_id))
    else:
        await session.execute(delete(ShootTakedown).filter_by(shoot_id=shoot_id))
    await _update_hidden_flag(session, shoot)
    return shoot
