from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText
from crewlight.files.errors import FileTooLargeError
from crewlight.files.service import MAX_FILE_BYTES, MAX_FILE_MEGABYTES

MAX_JSON_MEGABYTES = 1
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = LocalizedText(
        en="This is too much to send at once. The limit is {max_megabytes} MB.",
        fr="Cet envoi est trop volumineux. La limite est de {max_megabytes} Mo.",
    )


def _check_body_size(path: str, size_bytes: int) -> None:
    if path.endswith("/files"):
        if size_bytes > MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES:
            raise FileTooLargeError(max_megabytes=MAX_FILE_MEGABYTES)
    elif size_bytes > MAX_JSON_MEGABYTES * 1024**2:
        raise BodyTooLargeError(max_megabytes=MAX_JSON_MEGABYTES)


class BodyLimitMiddleware:
    """Limits declared and chunked bodies. Starlette's own middleware answers in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        declared_bytes = int(Headers(scope=scope).get("Content-Length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_body_size(scope["path"], declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(scope["path"], received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
