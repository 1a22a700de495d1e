import asyncio

import pytest

from crewlight.cli import main
from tests.support.positions import create_position


@pytest.fixture
async def position(owner, shoot):
    return await create_position(owner, shoot)


@pytest.fixture
def run_cli(app, capsys):
    """Return a function that runs the operator command and returns its output."""

    async def run_command(*arguments):
        # `main` starts its own event loop.
        await asyncio.to_thread(main, arguments)
        return capsys.readouterr().out

    return run_command
