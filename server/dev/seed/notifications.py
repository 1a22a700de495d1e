from datetime import timedelta

from sqlalchemy import func, select, update

from crewlight.notifications.models import Notification
from dev.seed.context import SeedContext

UNREAD_COUNT = 3


async def backdate_notifications(context: SeedContext) -> None:
    """Spread each user's notifications over the past days, with the types interleaved."""
    rank_in_type = func.row_number().over(
        partition_by=(Notification.user_id, Notification.type),
        order_by=Notification.created_at.desc(),
    )
    by_type = select(Notification, rank_in_type.label("rank")).subquery()
    rank = func.row_number().over(
        partition_by=by_type.c.user_id, order_by=(by_type.c.rank, by_type.c.created_at.desc())
    )
    ranked = select(by_type.c.id, rank.label("rank")).subquery()
    age = func.power(ranked.c.rank, 3) * timedelta(minutes=4)
    async with context.session_factory.begin() as session:
        await session.execute(
            update(Notification)
            .where(Notification.id == ranked.c.id)
            .values(created_at=func.now() - age, is_read=ranked.c.rank > UNREAD_COUNT)
        )
