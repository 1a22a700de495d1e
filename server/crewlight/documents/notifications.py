from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.i18n import LocalizedText
from crewlight.core.links import build_shoot_path
from crewlight.documents.models import Document, DocumentCategory
from crewlight.documents.schemas import ShootDocument
from crewlight.notifications.delivery import NotificationContent, notify_users
from crewlight.notifications.models import NotificationType
from crewlight.shoots.memberships import select_member_ids
from crewlight.shoots.models import Shoot

PHOTO_BATCH_INTERVAL = timedelta(minutes=10)

DEFAULT_TITLE = LocalizedText(en="New document on {shoot}", fr="Nouveau document sur {shoot}")
CATEGORY_TITLES = {
    DocumentCategory.CALL_SHEET: LocalizedText(
        en="New call sheet on {shoot}", fr="Nouvelle feuille de service sur {shoot}"
    ),
    DocumentCategory.SCHEDULE: LocalizedText(
        en="New schedule on {shoot}", fr="Nouveau plan de travail sur {shoot}"
    ),
    DocumentCategory.PHOTO: LocalizedText(
        en="New photo on {shoot}", fr="Nouvelle photo sur {shoot}"
    ),
}
BODY = LocalizedText(en="{uploader} added {name}", fr="{uploader} a ajouté {name}")


async def _continues_photo_batch(session: AsyncSession, document: ShootDocument) -> bool:
    if document.category is not DocumentCategory.PHOTO:
        return False
    has_recent_photo = exists().where(
        Document.shoot_id == document.shoot_id,
        Document.created_at > document.created_at - PHOTO_BATCH_INTERVAL,
        Document.uploader_id == document.uploader_id,
        Document.category == DocumentCategory.PHOTO,
        Document.id != document.id,
    )
    return bool(await session.scalar(select(has_recent_photo)))


async def notify_crew(session: AsyncSession, shoot: Shoot, document: ShootDocument) -> None:
    """Notify every member but the uploader. A batch of photos notifies once."""
    if await _continues_photo_batch(session, document):
        return
    content = NotificationContent(
        type=NotificationType.DOCUMENT,
        title=CATEGORY_TITLES.get(document.category, DEFAULT_TITLE).format(shoot=shoot.title),
        body=BODY.format(uploader=document.uploader_name, name=document.name),
        target_id=document.id,
        target_path=build_shoot_path(shoot.id, "documents"),
        actor_id=document.uploader_id,
    )
    recipients = select_member_ids(shoot.id, excluded_user_id=document.uploader_id)
    await notify_users(session, recipients, content)
