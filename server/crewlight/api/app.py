import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from crewlight.api.body_limit import BodyLimitMiddleware
from crewlight.api.cache_control import STATIC_PATH, NoStoreMiddleware
from crewlight.api.error_handlers import ErrorResponse, register_error_handlers
from crewlight.api.pages import AppLink
from crewlight.api.routers import ROUTERS
from crewlight.core.database import create_engine, create_session_factory
from crewlight.core.settings import get_settings
from crewlight.files.store import FileStore
from crewlight.notifications.delivery import OPEN_APP_LABEL
from crewlight.realtime.hub import Hub
from crewlight.realtime.listener import run_listener


def create_app(extra_app_links: Sequence[AppLink] = ()) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        settings = get_settings()
        engine = create_engine()
        app.state.session_factory = create_session_factory(engine)
        app.state.file_store = FileStore(settings.file_store_url)
        app.state.app_links = [AppLink(OPEN_APP_LABEL, settings.app_link_prefix), *extra_app_links]
        app.state.hub = Hub()
        listener_task = asyncio.create_task(run_listener(app.state.hub))
        yield
        listener_task.cancel()
        await asyncio.wait([listener_task])
        await engine.dispose()

    app = FastAPI(
        title="Crewlight",
        version=version("crewlight"),
        lifespan=manage_lifespan,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        # The operation id, and so the generated client function, takes the route function's name.
        generate_unique_id_function=lambda route: route.name,
        # The bundled documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount(STATIC_PATH, StaticFiles(packages=[("crewlight", "static")]))
    return app
