from fastapi import APIRouter

from crewlight.api.dependencies import DatabaseSession, RequestLanguage
from crewlight.auth import service, sessions
from crewlight.auth.schemas import Credentials, RefreshRequest, Registration, TokenPair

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
