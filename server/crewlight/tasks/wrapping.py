import logging

from sqlalchemy import select

from crewlight.core.clock import get_current_time
from crewlight.shoots.models import Shoot, ShootStatus
from crewlight.tasks.context import JobContext
from crewlight.workflows.wrapping import wrap_shoot_if_ended

logger = logging.getLogger(__name__)


async def wrap_ended_shoots(context: JobContext) -> None:
    async with context.session_factory() as session:
        # East of UTC, an end date can be over while it is still the current UTC date.
        candidates = await session.scalars(
            select(Shoot).where(
                Shoot.status == ShootStatus.PUBLISHED, Shoot.end_date <= get_current_time().date()
            )
        )
        ended_ids = [shoot.id for shoot in candidates if shoot.has_ended]
    for shoot_id in ended_ids:
        try:
            async with context.session_factory.begin() as session:
                await wrap_shoot_if_ended(session, shoot_id)
        except Exception:
            logger.exception("Wrapping shoot %s failed; the next run retries it", shoot_id)
