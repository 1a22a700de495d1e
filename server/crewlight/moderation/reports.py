from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.clock import get_current_time
from crewlight.moderation.errors import SelfReportError
from crewlight.moderation.models import Report
from crewlight.moderation.schemas import ReportCreate


@dataclass(frozen=True)
class ReportTarget:
    name: str
    author_id: UUID | None
    shoot_id: UUID | None


async def save_report(
    session: AsyncSession, reporter_id: UUID, values: ReportCreate, target: ReportTarget
) -> None:
    """Store a report. A second one of the same target by `reporter_id` replaces the first."""
    if target.author_id == reporter_id:
        raise SelfReportError
    content = {**values.model_dump(), "target_name": target.name, "created_at": get_current_time()}
    await session.execute(
        insert(Report)
        .values(
            reporter_id=reporter_id, author_id=target.author_id, shoot_id=target.shoot_id, **content
        )
        .on_conflict_do_update(
            index_elements=[Report.reporter_id, Report.target_type, Report.target_id], set_=content
        )
    )


async def list_latest_reports(session: AsyncSession, limit: int) -> Sequence[Report]:
    reports = await session.scalars(select(Report).order_by(Report.created_at.desc()).limit(limit))
    return reports.all()
