import asyncio

import pytest

from crewlight.cli import main


@pytest.fixture
def run_cli(app, capsys):
    """Return a function that runs the operator command and returns its output."""

    async def run_command(*arguments):
        # `main` starts its own event loop.
        await asyncio.to_thread(main, arguments)
        return capsys.readouterr().out

    return run_command
