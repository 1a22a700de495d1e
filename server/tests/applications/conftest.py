import pytest

from tests.support.positions import create_application, create_position


@pytest.fixture
async def position(owner, shoot):
    return await create_position(owner, shoot, trade="boom_operator", title="Boom operator")


@pytest.fixture
async def application(user, position):
    return await create_application(user, position)
