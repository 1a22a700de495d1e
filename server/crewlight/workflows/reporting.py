"""Reports. Each target passes the access check of the route that shows it."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.documents.queries import require_document
from crewlight.listings.queries import get_listing_detail
from crewlight.moderation.models import ReportTargetType
from crewlight.moderation.queries import require_visible_user
from crewlight.moderation.reports import ReportTarget, save_report
from crewlight.moderation.schemas import ReportCreate
from crewlight.shoots.models import Shoot
from crewlight.shoots.permissions import require_member


async def _require_profile(session: AsyncSession, user_id: UUID, reporter_id: UUID) -> ReportTarget:
    user = await require_visible_user(session, user_id, reporter_id)
    return ReportTarget(user.display_name, author_id=user.id, shoot_id=None)


async def _require_listing(
    session: AsyncSession, position_id: UUID, reporter_id: UUID
) -> ReportTarget:
    listing = await get_listing_detail(session, position_id, reporter_id)
    shoot = await session.get_one(Shoot, listing.shoot_id)
    return ReportTarget(listing.title, author_id=shoot.owner_id, shoot_id=shoot.id)


async def _require_document(
    session: AsyncSession, document_id: UUID, reporter_id: UUID
) -> ReportTarget:
    document = await require_document(session, document_id)
    await require_member(session, document.shoot_id, reporter_id)
    return ReportTarget(document.name, author_id=document.uploader_id, shoot_id=document.shoot_id)


_TARGET_LOADERS = {
    ReportTargetType.PROFILE: _require_profile,
    ReportTargetType.LISTING: _require_listing,
    ReportTargetType.DOCUMENT: _require_document,
}


async def report_content(session: AsyncSession, reporter_id: UUID, values: ReportCreate) -> None:
    target = await _TARGET_LOADERS[values.target_type](session, values.target_id, reporter_id)
    await save_report(session, reporter_id, values, target)
