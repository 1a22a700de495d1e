"""Short-lived calendar links. iOS imports a calendar from Safari, which has no access token."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.tokens import ALGORITHM, get_signing_key
from crewlight.core.clock import get_current_time
from crewlight.core.i18n import Language
from crewlight.core.settings import get_settings
from crewlight.schedule.calendar_export import require_member_calls
from crewlight.schedule.errors import CalendarLinkExpiredError
from crewlight.schedule.schemas import CalendarLink
from crewlight.shoots.permissions import require_member

TOKEN_AUDIENCE = "calendar"
LINK_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class CalendarClaims:
    shoot_id: UUID
    user_id: UUID
    language: Language


async def create_calendar_link(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, language: Language
) -> CalendarLink:
    await require_member(session, shoot_id, user_id)
    await require_member_calls(session, shoot_id, user_id)
    payload = {
        "aud": TOKEN_AUDIENCE,
        "sub": str(user_id),
        "shoot_id": str(shoot_id),
        "language": language,
        "exp": get_current_time() + LINK_LIFETIME,
    }
    token = jwt.encode(payload, get_signing_key(), ALGORITHM)
    return CalendarLink(url=f"{get_settings().public_url}/calendars/{token}")


def decode_calendar_token(token: str) -> CalendarClaims:
    try:
        payload = jwt.decode(
            token, get_signing_key(), algorithms=[ALGORITHM], audience=TOKEN_AUDIENCE
        )
    except jwt.InvalidTokenError as error:
        raise CalendarLinkExpiredError from error
    return CalendarClaims(
        shoot_id=UUID(payload["shoot_id"]),
        user_id=UUID(payload["sub"]),
        language=Language(payload["language"]),
    )
