from datetime import datetime, timedelta
from enum import StrEnum
from functools import lru_cache
from uuid import UUID

from pydantic import BaseModel, Field

from crewlight.auth.errors import NotAuthenticatedError
from crewlight.core.clock import get_current_time
from crewlight.core.tokens import sign_token, verify_token


class TokenType(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


TOKEN_LIFETIMES = {TokenType.ACCESS: timedelta(minutes=15), TokenType.REFRESH: timedelta(days=60)}


class TokenClaims(BaseModel, frozen=True):
    account_id: UUID = Field(alias="sub")
    auth_session_id: UUID = Field(alias="sid")
    expires_at: datetime = Field(alias="exp")


def encode_token(token_type: TokenType, account_id: UUID, auth_session_id: UUID) -> str:
    lifetime = TOKEN_LIFETIMES[token_type]
    return sign_token(token_type, lifetime, sub=str(account_id), sid=str(auth_session_id))


# A client repeats one token on every request. A rejection raises, so it is never cached.
@lru_cache(maxsize=10_000)
def _verify_token_once(token_type: TokenType, token: str) -> TokenClaims:
    claims = verify_token(token, token_type, TokenClaims)
    if claims is None:
        raise NotAuthenticatedError
    return claims


def decode_token(token_type: TokenType, token: str) -> TokenClaims:
    claims = _verify_token_once(token_type, token)
    if claims.expires_at <= get_current_time():
        raise NotAuthenticatedError
    return claims
