from dataclasses import dataclass

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.errors import NotAuthenticatedError
from crewlight.auth.models import AuthSession
from crewlight.auth.tokens import TokenClaims, TokenType, decode_token
from crewlight.users.models import User

# Built once, because every request runs it. It returns no row for an ended session.
_HAS_PROFILE = select(exists().where(User.id == AuthSession.account_id)).where(
    AuthSession.id == bindparam("auth_session_id")
)


@dataclass(frozen=True)
class Principal:
    claims: TokenClaims
    has_profile: bool


async def authenticate_token(session: AsyncSession, access_token: str) -> Principal:
    claims = decode_token(TokenType.ACCESS, access_token)
    has_profile = await session.scalar(_HAS_PROFILE, {"auth_session_id": claims.auth_session_id})
    if has_profile is None:
        raise NotAuthenticatedError
    return Principal(claims, has_profile)
