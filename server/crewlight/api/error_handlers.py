"""Conversion of every failure to an ErrorResponse in the request's language."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from crewlight.api.dependencies import get_language
from crewlight.api.validation_messages import describe_validation_error
from crewlight.core.errors import ApiError, ConflictError, InvalidRequestError, NotFoundError
from crewlight.core.i18n import LocalizedText
from crewlight.core.schemas import Schema

logger = logging.getLogger(__name__)


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str]


class InternalServerError(ApiError):
    status_code = 500
    code = "internal_error"
    message = LocalizedText(
        en="Something went wrong on our side. Try again in a moment.",
        fr="Un problème est survenu de notre côté. Réessayez dans un instant.",
    )


class DatabaseUnavailableError(InternalServerError):
    status_code = 503
    code = "database_unavailable"


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    message = error.text.translate(await get_language(request))
    fields = {error.field: message} if error.field else {}
    body = ErrorResponse(code=error.code, message=message, fields=fields)
    return JSONResponse(body.model_dump(), error.status_code)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    language = await get_language(request)
    fields: dict[str, str] = {}
    for details in error.errors():
        # The location is (source, field, ...), or (source,) for the body as a whole.
        field = str(details["loc"][:2][-1])
        fields.setdefault(field, describe_validation_error(details).translate(language))
    body = ErrorResponse(code="invalid_input", message=next(iter(fields.values())), fields=fields)
    return JSONResponse(body.model_dump(), 422)


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI wraps an exception raised while it reads the body, such as the body limit's.
    if isinstance(error.__cause__, ApiError):
        return await handle_api_error(request, error.__cause__)
    api_error = NotFoundError() if error.status_code == 404 else InvalidRequestError()
    response = await handle_api_error(request, api_error)
    response.status_code = error.status_code
    response.headers.update(error.headers or {})
    return response


async def handle_database_error(request: Request, error: exc.SQLAlchemyError) -> JSONResponse:
    # The driver's message can quote row values, so only the exception class is logged.
    error_name = type(error.__cause__ or error).__name__
    logger.warning("%s request failed with %s", request.method, error_name)
    if isinstance(error, exc.IntegrityError):
        return await handle_api_error(request, ConflictError())
    if isinstance(error, exc.DataError):
        return await handle_api_error(request, InvalidRequestError())
    return await handle_api_error(request, DatabaseUnavailableError())


async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
    return await handle_api_error(request, InternalServerError())


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    for error_class in (exc.IntegrityError, exc.DataError, exc.OperationalError, exc.TimeoutError):
        app.exception_handler(error_class)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)
