"""Signed tokens, which carry their own claims, and random tokens, which identify a row."""

import secrets
from datetime import timedelta
from typing import TypeVar

import jwt
from pydantic import BaseModel

from crewlight.core.clock import get_current_time
from crewlight.core.settings import get_settings

ALGORITHM = "HS256"
RANDOM_TOKEN_BYTE_COUNT = 16

Claims = TypeVar("Claims", bound=BaseModel)


def _get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), ALGORITHM)


def sign_token(audience: str, lifetime: timedelta, **claims: object) -> str:
    payload = {"aud": audience, "exp": get_current_time() + lifetime, **claims}
    return jwt.encode(payload, _get_signing_key(), ALGORITHM)


def verify_token(token: str, audience: str, claims_class: type[Claims]) -> Claims | None:
    """Return the claims of `token`, or None if it is invalid, expired or for another `audience`."""
    try:
        payload = jwt.decode(token, _get_signing_key(), algorithms=[ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        return None
    return claims_class.model_validate(payload)


def generate_random_token() -> str:
    # Hexadecimal, because messengers treat the "-" and "_" of base64url as punctuation or markup.
    return secrets.token_hex(RANDOM_TOKEN_BYTE_COUNT)
