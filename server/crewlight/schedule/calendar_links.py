"""Short-lived calendar links. iOS imports a calendar from Safari, which has no access token."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.exports import ExportedFile
from crewlight.core.i18n import Language
from crewlight.core.links import build_public_url
from crewlight.core.schemas import Schema
from crewlight.core.tokens import sign_token, verify_token
from crewlight.schedule.calendar_export import export_calendar, require_member_calls
from crewlight.schedule.errors import CalendarLinkExpiredError
from crewlight.schedule.schemas import CalendarLink
from crewlight.shoots.permissions import require_member

TOKEN_AUDIENCE = "calendar"
LINK_LIFETIME = timedelta(minutes=5)


class CalendarClaims(Schema):
    shoot_id: UUID
    user_id: UUID
    language: Language


async def create_calendar_link(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, language: Language
) -> CalendarLink:
    await require_member(session, shoot_id, user_id)
    await require_member_calls(session, shoot_id, user_id)
    claims = CalendarClaims(shoot_id=shoot_id, user_id=user_id, language=language)
    token = sign_token(TOKEN_AUDIENCE, LINK_LIFETIME, **claims.model_dump(mode="json"))
    return CalendarLink(url=build_public_url(f"/calendars/{token}"))


async def export_linked_calendar(session: AsyncSession, token: str) -> ExportedFile:
    claims = verify_token(token, TOKEN_AUDIENCE, CalendarClaims)
    if claims is None:
        raise CalendarLinkExpiredError
    return await export_calendar(session, claims.shoot_id, claims.user_id, claims.language)
