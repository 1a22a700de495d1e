from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from crewlight.auth.errors import InvalidEmailError, PasswordTooLongError
from crewlight.auth.passwords import MAX_PASSWORD_BYTES, encode_password
from crewlight.core.schemas import SINGLE_LINE, Schema


def _normalize_email(email: str) -> str:
    try:
        return validate_email(email, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise InvalidEmailError from error


def _validate_password_size(password: str) -> str:
    if len(encode_password(password)) > MAX_PASSWORD_BYTES:
        raise PasswordTooLongError(max_bytes=MAX_PASSWORD_BYTES)
    return password


Email = Annotated[str, Field(max_length=254), SINGLE_LINE, AfterValidator(_normalize_email)]
Password = Annotated[str, Field(min_length=1), AfterValidator(_validate_password_size)]
NewPassword = Annotated[str, Field(min_length=8), AfterValidator(_validate_password_size)]


class Registration(Schema):
    email: Email
    password: NewPassword


class Credentials(Schema):
    email: Email
    password: Password


class RefreshRequest(Schema):
    refresh_token: str = Field(max_length=1000)


class TokenPair(Schema):
    account_id: UUID
    access_token: str
    refresh_token: str
