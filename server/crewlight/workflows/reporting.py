"""Reports. A target that the reporter cannot see answers 404, as if it did not exist."""

from uuid import UUID

from sqlalchemy import Select, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.errors import NotFoundError
from crewlight.moderation.models import ReportTargetType
from crewlight.moderation.predicates import has_no_block
from crewlight.moderation.reports import ReportTarget, save_report
from crewlight.moderation.schemas import ReportCreate
from crewlight.positions.models import Position
from crewlight.shoots.models import Shoot
from crewlight.shoots.permissions import has_public_page
from crewlight.users.models import User


def _select_profile(user_id: UUID, reporter_id: UUID) -> Select[str, UUID, None]:
    return select(User.display_name, User.id, null()).where(
        User.id == user_id, has_no_block(reporter_id, user_id)
    )


def _select_listing(position_id: UUID, reporter_id: UUID) -> Select[str, UUID | None, UUID]:
    return (
        select(Position.title, Shoot.owner_id, Shoot.id)
        .join_from(Position, Shoot)
        .where(
            Position.id == position_id, has_public_page(), has_no_block(reporter_id, Shoot.owner_id)
        )
    )


async def report_content(session: AsyncSession, reporter_id: UUID, values: ReportCreate) -> None:
    is_profile = values.target_type is ReportTargetType.PROFILE
    select_target = _select_profile if is_profile else _select_listing
    row = (await session.execute(select_target(values.target_id, reporter_id))).one_or_none()
    if row is None:
        raise NotFoundError
    await save_report(session, reporter_id, values, ReportTarget(*row))
