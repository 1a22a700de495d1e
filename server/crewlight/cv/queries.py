from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.catalog.roles import get_role_label
from crewlight.core.i18n import Language, LocalizedText
from crewlight.cv.models import CvEntry
from crewlight.cv.schemas import CvEntryDetail
from crewlight.files.schemas import build_thumbnail_url
from crewlight.moderation.predicates import has_no_block
from crewlight.shoots.models import Shoot
from crewlight.shoots.predicates import has_member, has_public_page, is_public

PRIVATE_TITLE = LocalizedText(en="Private production", fr="Production privée")


async def list_cv_entries(
    session: AsyncSession, user_id: UUID, viewer_id: UUID, language: Language
) -> list[CvEntryDetail]:
    """List the entries of `user_id`, latest first. Only their holder sees the hidden ones."""
    is_member = has_member(viewer_id)
    # An archived public shoot has no page, but its title stays public.
    has_page = has_public_page() & has_no_block(viewer_id, Shoot.owner_id)
    statement = (
        select(CvEntry, Shoot, is_member | is_public(), is_member | has_page)
        .join_from(CvEntry, Shoot)
        .where(CvEntry.user_id == user_id)
        .order_by(Shoot.end_date.desc(), CvEntry.id)
    )
    if viewer_id != user_id:
        statement = statement.where(~CvEntry.is_hidden)
    return [
        CvEntryDetail(
            id=entry.id,
            shoot_id=shoot.id if is_disclosed else None,
            can_view_shoot=can_view_shoot,
            title=shoot.title if is_disclosed else PRIVATE_TITLE.translate(language),
            cover_url=build_thumbnail_url(shoot.cover_file_id) if is_disclosed else None,
            role_label=get_role_label(entry.role).translate(language),
            genre=shoot.genre,
            start_date=shoot.start_date,
            end_date=shoot.end_date,
            is_hidden=entry.is_hidden,
        )
        for entry, shoot, is_disclosed, can_view_shoot in await session.execute(statement)
    ]
