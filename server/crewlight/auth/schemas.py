import re
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from crewlight.auth.codes import CODE_DIGIT_COUNT
from crewlight.auth.errors import InvalidEmailError, MalformedCodeError, PasswordTooLongError
from crewlight.auth.passwords import MAX_PASSWORD_BYTES, encode_password
from crewlight.core.i18n import Language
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


def _normalize_code(text: str) -> str:
    code = re.sub(r"[\s.-]", "", text)
    if len(code) != CODE_DIGIT_COUNT or not code.isdecimal():
        raise MalformedCodeError(digit_count=CODE_DIGIT_COUNT)
    # int() also reads the full-width and Arabic-Indic digits of other keyboards.
    return "".join(str(int(digit)) for digit in code)


Code = Annotated[str, Field(max_length=40), SINGLE_LINE, AfterValidator(_normalize_code)]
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


class PasswordResetCodeRequest(Schema):
    email: Email


class PasswordReset(Schema):
    email: Email
    code: Code
    new_password: NewPassword


class VerificationCodeRequest(Schema):
    is_resend: bool = Field(
        default=False, description="If false, nothing is sent while an earlier code is valid."
    )


class EmailVerification(Schema):
    code: Code


class PasswordConfirmation(Schema):
    current_password: Password


class EmailChange(PasswordConfirmation):
    email: Email


class PasswordChange(PasswordConfirmation):
    new_password: NewPassword


class LanguageChange(Schema):
    language: Language
