from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from functools import lru_cache
from uuid import UUID

import jwt

from crewlight.auth.errors import NotAuthenticatedError
from crewlight.core.clock import get_current_time
from crewlight.core.settings import get_settings

ALGORITHM = "HS256"


class TokenType(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


TOKEN_LIFETIMES = {TokenType.ACCESS: timedelta(minutes=15), TokenType.REFRESH: timedelta(days=60)}


@dataclass(frozen=True)
class TokenClaims:
    account_id: UUID
    auth_session_id: UUID
    expires_at: datetime


def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), ALGORITHM)


def encode_token(token_type: TokenType, account_id: UUID, auth_session_id: UUID) -> str:
    payload = {
        "aud": token_type,
        "sub": str(account_id),
        "sid": str(auth_session_id),
        "exp": get_current_time() + TOKEN_LIFETIMES[token_type],
    }
    return jwt.encode(payload, get_signing_key(), ALGORITHM)


# A client repeats one token on every request. A rejection raises, so it is never cached.
@lru_cache(maxsize=10_000)
def _verify_token(token_type: TokenType, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, get_signing_key(), algorithms=[ALGORITHM], audience=token_type)
    except jwt.InvalidTokenError as error:
        raise NotAuthenticatedError from error
    return TokenClaims(
        account_id=UUID(payload["sub"]),
        auth_session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def decode_token(token_type: TokenType, token: str) -> TokenClaims:
    claims = _verify_token(token_type, token)
    if claims.expires_at <= get_current_time():
        raise NotAuthenticatedError
    return claims
