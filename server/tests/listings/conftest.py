import pytest

from tests.support.positions import create_position


@pytest.fixture
async def position(owner, shoot):
    return await create_position(owner, shoot, day_rate="320")
