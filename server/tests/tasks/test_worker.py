import asyncio
import os
import sys

from tests.support.outbox import enqueue_mail

DELIVERY_TIMEOUT_SECONDS = 120


async def test_production_worker_delivers_outbox_mail(app, smtp_server, tmp_path):
    await enqueue_mail(app, subject="Call moved")
    command = ["celery", "-A", "crewlight.worker", "worker", "--beat", "--concurrency=1"]
    worker = await asyncio.create_subprocess_exec(
        sys.executable, "-m", *command, cwd=tmp_path, env=os.environ | {"SMTP_URL": smtp_server.url}
    )
    try:
        message = await asyncio.wait_for(smtp_server.messages.get(), DELIVERY_TIMEOUT_SECONDS)
    finally:
        worker.terminate()
        await worker.wait()

    assert message["Subject"] == "Call moved"
