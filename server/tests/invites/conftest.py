import pytest

from tests.support.invites import create_invite


@pytest.fixture
async def invite(owner, shoot):
    return await create_invite(owner, shoot)
