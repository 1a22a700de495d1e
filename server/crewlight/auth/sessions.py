from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.errors import NotAuthenticatedError
from crewlight.auth.models import AuthSession
from crewlight.auth.schemas import TokenPair
from crewlight.auth.tokens import TOKEN_LIFETIMES, TokenType, decode_token, encode_token
from crewlight.core.clock import get_current_time
from crewlight.core.events import Audience, EventType, RealtimeEvent, publish_event


def _issue_tokens(auth_session: AuthSession) -> TokenPair:
    auth_session.expires_at = get_current_time() + TOKEN_LIFETIMES[TokenType.REFRESH]
    return TokenPair(
        account_id=auth_session.account_id,
        access_token=encode_token(TokenType.ACCESS, auth_session.account_id, auth_session.id),
        refresh_token=encode_token(TokenType.REFRESH, auth_session.account_id, auth_session.id),
    )


def start_auth_session(session: AsyncSession, account_id: UUID) -> TokenPair:
    auth_session = AuthSession(id=uuid4(), account_id=account_id)
    session.add(auth_session)
    return _issue_tokens(auth_session)


async def refresh_tokens(session: AsyncSession, refresh_token: str) -> TokenPair:
    """Issue new tokens. `refresh_token` stays valid, so a lost response signs nobody out."""
    claims = decode_token(TokenType.REFRESH, refresh_token)
    auth_session = await session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session is None:
        raise NotAuthenticatedError
    return _issue_tokens(auth_session)


async def end_auth_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the AuthSession rows that satisfy `condition` and close their sockets."""
    ended_ids = await session.scalars(
        delete(AuthSession).where(condition).returning(AuthSession.id)
    )
    event = RealtimeEvent(type=EventType.SESSION_ENDED, shoot_id=None, notification_id=None)
    await publish_event(session, event, Audience.AUTH_SESSION, ended_ids.all())
