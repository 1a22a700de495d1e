import asyncio

from sqlalchemy import text

from crewlight.core.models import load_metadata

COUNT_WAITING_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def find_tables_containing(app, value):
    """Return the names of the tables in which any column of any row contains `value`."""
    query = "SELECT bool_or(strpos(record::text, :value) > 0) FROM {} AS record"
    async with app.state.session_factory() as session:
        return [
            table_name
            for table_name in load_metadata().tables
            if await session.scalar(text(query.format(table_name)), {"value": value})
        ]


async def wait_until_blocked(app, tasks):
    """Return once every task of `tasks` waits for a database lock."""
    while True:
        assert not any(task.done() for task in tasks), "a task finished without waiting for a lock"
        async with app.state.session_factory() as session:
            if await session.scalar(COUNT_WAITING_CONNECTIONS) == len(tasks):
                return


async def start_blocked_request(app, request):
    """Start `request`, and return its task once it waits for a database lock."""
    task = asyncio.create_task(request)
    await wait_until_blocked(app, [task])
    return task
