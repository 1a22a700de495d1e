from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.errors import NotAuthenticatedError
from crewlight.core.errors import ApiError
from crewlight.core.i18n import Language, negotiate_language
from crewlight.files.store import FileStore
from crewlight.users.authentication import Principal, authenticate_token
from crewlight.users.errors import ProfileRequiredError

# Every dependency is a coroutine, because FastAPI runs a plain function in a thread.


async def open_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.session_factory() as session:
        if request.method == "GET":
            # A GET writes nothing, so it needs no BEGIN and COMMIT round trips.
            await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        try:
            yield session
        except ApiError as error:
            if error.commits_transaction:
                await session.commit()
            raise
        await session.commit()


# scope="function" commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
BearerToken = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_principal(session: DatabaseSession, token: BearerToken) -> Principal:
    if token is None:
        raise NotAuthenticatedError
    return await authenticate_token(session, token.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_account_id(principal: CurrentPrincipal) -> UUID:
    return principal.claims.account_id


async def get_user_id(principal: CurrentPrincipal) -> UUID:
    if not principal.has_profile:
        raise ProfileRequiredError
    return principal.claims.account_id


async def get_language(request: Request) -> Language:
    return negotiate_language(request.headers.get("Accept-Language", ""))


async def get_file_store(request: Request) -> FileStore:
    file_store: FileStore = request.app.state.file_store
    return file_store


# Both give the same id. CurrentUserId also requires a completed Profile setup.
CurrentAccountId = Annotated[UUID, Depends(get_account_id)]
CurrentUserId = Annotated[UUID, Depends(get_user_id)]
RequestLanguage = Annotated[Language, Depends(get_language)]
AppFileStore = Annotated[FileStore, Depends(get_file_store)]
