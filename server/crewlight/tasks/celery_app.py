import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta

from celery import Celery

from crewlight.core.database import SessionFactory, create_engine, create_session_factory
from crewlight.core.gateways import Gateways
from crewlight.core.settings import get_settings
from crewlight.files.store import FileStore
from crewlight.tasks.broker import build_broker_config
from crewlight.tasks.cleanup import delete_expired_rows, delete_orphan_files
from crewlight.tasks.context import JobContext
from crewlight.tasks.outbox import drain_outbox
from crewlight.tasks.wrapping import wrap_ended_shoots

Job = Callable[[JobContext], Awaitable[None]]
GatewayFactory = Callable[[SessionFactory], Gateways]

# Jobs are periodic and read their work from the database, so a lost task message loses nothing.
JOB_INTERVALS: dict[Job, timedelta] = {
    drain_outbox: timedelta(seconds=2),
    wrap_ended_shoots: timedelta(minutes=1),
    delete_expired_rows: timedelta(minutes=10),
    delete_orphan_files: timedelta(hours=1),
}


async def _run_job(job: Job, create_gateways: GatewayFactory) -> None:
    # Connections belong to an event loop, and each task has its own.
    engine = create_engine()
    session_factory = create_session_factory(engine)
    file_store = FileStore(get_settings().file_store_url)
    try:
        await job(JobContext(session_factory, file_store, create_gateways(session_factory)))
    finally:
        await engine.dispose()


def create_celery_app(create_gateways: GatewayFactory) -> Celery:
    app = Celery("crewlight")
    app.conf.update(
        build_broker_config(),
        task_ignore_result=True,
        broker_connection_max_retries=None,
        beat_scheduler="crewlight.tasks.broker.ReconnectingScheduler",
    )

    def register_job(job: Job, interval_seconds: float) -> None:
        @app.task(name=job.__name__, shared=False)
        def run_task() -> None:
            asyncio.run(_run_job(job, create_gateways))

        # `expires` discards the messages that accumulate while no worker runs.
        app.add_periodic_task(interval_seconds, run_task.s(), expires=interval_seconds + 30)

    for job, interval in JOB_INTERVALS.items():
        register_job(job, interval.total_seconds())
    return app
