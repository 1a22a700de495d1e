from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# Fonts and pictures of the pages. They hold no user data.
STATIC_PATH = "/static"


class NoStoreMiddleware:
    """Defaults Cache-Control to no-store, because a phone's HTTP cache outlives a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_default_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        is_static = scope.get("path", "").startswith(f"{STATIC_PATH}/")
        await self.app(scope, receive, send if is_static else send_with_default_header)
