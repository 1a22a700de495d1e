from fastapi import APIRouter

from crewlight.api.dependencies import DatabaseSession, RequestLanguage
from crewlight.auth import password_reset, service, sessions
from crewlight.auth.schemas import (
    Credentials,
    PasswordReset,
    PasswordResetCodeRequest,
    RefreshRequest,
    Registration,
    TokenPair,
)

router = APIRouter(tags=["auth"])


@router.post("/auth/register", status_code=201)
async def register_account(
    registration: Registration, session: DatabaseSession, language: RequestLanguage
) -> TokenPair:
    return await service.register_account(session, registration, language)


@router.post("/auth/login")
async def log_in(credentials: Credentials, session: DatabaseSession) -> TokenPair:
    return await service.log_in(session, credentials)


@router.post("/auth/refresh")
async def refresh_tokens(body: RefreshRequest, session: DatabaseSession) -> TokenPair:
    return await sessions.refresh_tokens(session, body.refresh_token)


@router.post("/auth/logout", status_code=204)
async def log_out(body: RefreshRequest, session: DatabaseSession) -> None:
    await service.log_out(session, body.refresh_token)


@router.post("/auth/password-reset/code", status_code=204)
async def send_password_reset_code(
    body: PasswordResetCodeRequest, session: DatabaseSession
) -> None:
    await password_reset.send_reset_code(session, body.email)


@router.post("/auth/password-reset")
async def reset_password(reset: PasswordReset, session: DatabaseSession) -> TokenPair:
    return await password_reset.reset_password(session, reset)
