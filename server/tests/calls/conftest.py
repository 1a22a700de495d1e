import pytest

from tests.support.schedule import create_entry
from tests.support.shoots import create_shoot


@pytest.fixture
async def shoot(owner):
    """Fixed dates, so that tests can assert wording. The first day is a Wednesday."""
    return await create_shoot(owner, start_date="2090-03-08", end_date="2090-03-17")


@pytest.fixture
async def general_call(owner, shoot):
    """08:00 at Petit Minou lighthouse, on the first day."""
    return await create_entry(owner, shoot, is_call=True)


@pytest.fixture
async def member_call(owner, shoot, member):
    """07:00 at Petit Minou lighthouse, on the first day, for `member` only."""
    return await create_entry(owner, shoot, call_time="07:00", is_call=True, member_ids=[member.id])
