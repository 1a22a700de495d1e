import pytest

from tests.support.schedule import create_entry


@pytest.fixture
async def general_call(owner, shoot):
    """08:00 at Petit Minou lighthouse, on the first day."""
    return await create_entry(owner, shoot, is_call=True)


@pytest.fixture
async def member_call(owner, shoot, member):
    """07:00 at Petit Minou lighthouse, on the first day, for `member` only."""
    return await create_entry(owner, shoot, call_time="07:00", is_call=True, member_ids=[member.id])
