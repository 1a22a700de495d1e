import asyncio
import os
import sys

import psycopg
import pytest
from psycopg import sql

from crewlight.core.settings import get_settings
from tests.support.outbox import enqueue_mail

TIMEOUT_SECONDS = 120
# PGAPPNAME gives this name to the worker's database connections.
APPLICATION_NAME = "crewlight-test-worker"


@pytest.fixture
async def worker(app, smtp_server):
    """The production worker, with beat, on the PostgreSQL broker."""
    command = ["celery", "-A", "crewlight.worker", "worker", "--beat", "--concurrency=1"]
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        *command,
        env=os.environ | {"SMTP_URL": smtp_server.url, "PGAPPNAME": APPLICATION_NAME},
        stderr=asyncio.subprocess.PIPE,
        limit=2**24,
    )
    yield process
    process.terminate()
    await process.communicate()


async def deliver_mail(app, smtp_server, subject):
    await enqueue_mail(app, subject=subject)
    async with asyncio.timeout(TIMEOUT_SECONDS):
        # An interrupted delivery is repeated, so an earlier mail can arrive first.
        while (message := await smtp_server.messages.get())["Subject"] != subject:
            continue
    return message


async def simulate_database_outage(worker):
    """End and refuse the worker's connections until beat has failed to send a task."""
    settings = get_settings()
    database_name = settings.sqlalchemy_url.database
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    async with await psycopg.AsyncConnection.connect(
        settings.connection_string, dbname="postgres", autocommit=True
    ) as connection:
        await connection.execute(statement.format(sql.Identifier(database_name), False))
        try:
            await connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = %s AND application_name = %s",
                [database_name, APPLICATION_NAME],
            )
            await asyncio.wait_for(worker.stderr.readuntil(b"Message Error"), TIMEOUT_SECONDS)
        finally:
            await connection.execute(statement.format(sql.Identifier(database_name), True))


async def test_production_worker_delivers_mail_after_database_outage(app, smtp_server, worker):
    await deliver_mail(app, smtp_server, "Your call")

    await simulate_database_outage(worker)

    assert await deliver_mail(app, smtp_server, "Call moved")
