import asyncio
import gc

import pytest
import uvicorn
from sqlalchemy import event, text

from crewlight.adapters.socket_push_gateway import SocketPushGateway
from crewlight.api.app import create_app
from crewlight.core.clock import get_current_time
from crewlight.core.gateways import Gateways
from crewlight.core.models import load_metadata
from crewlight.tasks.context import JobContext
from crewlight.tasks.outbox import drain_outbox
from dev.api_client import ApiClient
from dev.database import use_temporary_storage
from dev.environment import load_dev_environment
from dev.gateways import RecordingMailer
from tests.support.positions import create_position
from tests.support.shoots import add_member, create_shoot
from tests.support.users import create_user


def pytest_configure():
    # As in crewlight.main: the default of 700 allocations collects too often.
    gc.set_threshold(20_000)


@pytest.fixture(scope="session")
async def running_app():
    load_dev_environment()
    with use_temporary_storage():
        app = create_app()
        async with app.router.lifespan_context(app):
            # Exempts the imported modules from garbage collection, which would rescan them.
            gc.freeze()
            yield app


@pytest.fixture
async def app(running_app):
    """The app on empty tables. Requests really commit, so locks and NOTIFY work as deployed."""
    statements = [f"DELETE FROM {table.name}" for table in reversed(load_metadata().sorted_tables)]
    async with running_app.state.session_factory.begin() as session:
        await session.execute(text(";".join(statements)))
    return running_app


@pytest.fixture(scope="session")
async def socket_url(running_app):
    config = uvicorn.Config(running_app, port=0, lifespan="off", log_level="warning")
    server, listening_socket = uvicorn.Server(config), config.bind_socket()
    listening_socket.listen()
    task = asyncio.create_task(server.serve([listening_socket]))
    yield f"ws://127.0.0.1:{listening_socket.getsockname()[1]}/ws"
    server.should_exit = True
    await task


@pytest.fixture
def advance_time(time_machine):
    return lambda duration: time_machine.move_to(get_current_time() + duration)


@pytest.fixture
def client(app):
    return ApiClient(app)


@pytest.fixture
async def owner(app):
    return await create_user(app, display_name="Inès Morvan", trades=["producer"])


@pytest.fixture
async def user(app):
    """A user who belongs to no shoot."""
    return await create_user(app)


@pytest.fixture
async def shoot(owner):
    """A published, public shoot of `owner`."""
    return await create_shoot(owner)


@pytest.fixture
async def position(owner, shoot):
    return await create_position(owner, shoot)


@pytest.fixture
async def member(app, shoot):
    return await add_member(app, shoot, display_name="Luc Petit")


@pytest.fixture
async def editor(app, shoot):
    return await add_member(app, shoot, is_editor=True, display_name="Tom Keller")


@pytest.fixture
def job_context(app):
    session_factory = app.state.session_factory
    gateways = Gateways(RecordingMailer(), SocketPushGateway(session_factory))
    return JobContext(session_factory, app.state.file_store, gateways)


@pytest.fixture
def read_mails(job_context):
    """Return a function that drains the outbox and lists the mails sent to an address."""

    async def read_recipient_mails(recipient):
        await drain_outbox(job_context)
        return [mail for mail in job_context.gateways.mailer.mails if mail.recipient == recipient]

    return read_recipient_mails


@pytest.fixture
def sql_statements(app):
    """The SQL statements executed so far. Clear it before the request under test."""
    statements = []
    engine = app.state.session_factory.kw["bind"].sync_engine

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)
