from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.clock import get_current_time
from crewlight.listings.service import refresh_listings
from crewlight.matching.alerts import send_match_alerts
from crewlight.positions.models import Position
from crewlight.positions.predicates import is_listed
from crewlight.shoots.models import Shoot


async def sync_listings(session: AsyncSession, shoot: Shoot) -> None:
    """Bring Listings up to date. Call it, holding the lock, after a shoot or position changes."""
    newly_listed_positions = await session.scalars(
        update(Position)
        .where(
            Shoot.id == shoot.id,
            Position.shoot_id == Shoot.id,
            is_listed(),
            Position.listed_at.is_(None),
        )
        .values(listed_at=get_current_time())
        .returning(Position)
    )
    # Positions of one trade match the same users, and a user gets one alert per shoot.
    first_position_by_trade: dict[str, Position] = {}
    for position in sorted(newly_listed_positions, key=lambda position: position.created_at):
        first_position_by_trade.setdefault(position.trade, position)
    for position in first_position_by_trade.values():
        await send_match_alerts(session, shoot, position)
    await refresh_listings(session, [shoot.id])
