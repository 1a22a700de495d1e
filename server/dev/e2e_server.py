"""The API on a temporary database, for Playwright: `python -m dev.e2e_server [--seed]`."""

import asyncio
import os
import signal
import sys

import uvicorn

from crewlight.adapters.socket_push_gateway import SocketPushGateway
from crewlight.core.gateways import Gateways
from crewlight.core.outbox import Mail
from crewlight.core.templates import render_template
from crewlight.tasks.context import JobContext
from crewlight.tasks.outbox import drain_outbox
from dev.database import use_temporary_storage
from dev.gateways import RecordingMailer
from dev.main import create_dev_app
from dev.seed.run import seed_database

api_port = int(os.environ["DEV_PORT"]) + 1
# Set before server/.env is read, whose PUBLIC_URL is the development server's.
os.environ["PUBLIC_URL"] = f"http://localhost:{api_port}"
app = create_dev_app()
mailer = RecordingMailer()


@app.get("/dev/mails")
async def list_mails(recipient: str) -> list[Mail]:
    """Drain the outbox, then return the mails sent to `recipient`, oldest first."""
    session_factory = app.state.session_factory
    gateways = Gateways(mailer, SocketPushGateway(session_factory))
    await drain_outbox(JobContext(session_factory, app.state.file_store, gateways))
    return [mail for mail in mailer.mails if mail.recipient == recipient]


@app.post("/dev/mails/html")
async def render_mail(mail: Mail) -> str:
    """Return the HTML part of `mail` as a JSON string."""
    return render_template("mail.html", mail=mail)


with use_temporary_storage():
    if "--seed" in sys.argv:
        asyncio.run(seed_database())
    # uvicorn handles SIGINT while it serves. A repeated signal must not interrupt the cleanup.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    uvicorn.run(app, port=api_port, log_level="warning", timeout_keep_alive=600)
