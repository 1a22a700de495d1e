import pytest

from tests.support.documents import create_document, list_documents
from tests.support.schedule import create_entry, update_entry


async def create_call_sheet(owner, shoot):
    await create_document(owner, shoot, category="call_sheet", shoot_date=shoot["start_date"])


async def is_newest_outdated(owner, shoot):
    return (await list_documents(owner, shoot))[0]["is_outdated"]


@pytest.fixture(autouse=True)
async def entry(owner, shoot):
    """An entry on the first day, made before that day's call sheet."""
    first_entry = await create_entry(owner, shoot)
    await create_call_sheet(owner, shoot)
    return first_entry


async def test_added_entry_outdates_call_sheet(owner, shoot):
    await create_entry(owner, shoot, call_time="13:00")

    assert await is_newest_outdated(owner, shoot)


async def test_changed_entry_outdates_call_sheet(owner, shoot, entry):
    await update_entry(owner, entry, call_time="05:30")

    assert await is_newest_outdated(owner, shoot)


async def test_entry_moved_to_another_day_outdates_call_sheet(owner, shoot, entry):
    await update_entry(owner, entry, date=shoot["end_date"])

    assert await is_newest_outdated(owner, shoot)


async def test_deleted_entry_outdates_call_sheet(owner, shoot, entry):
    await owner.delete(f"/schedule-entries/{entry['id']}")

    assert await is_newest_outdated(owner, shoot)


async def test_entry_of_another_day_does_not_outdate_call_sheet(owner, shoot):
    await create_entry(owner, shoot, date=shoot["end_date"])

    assert not await is_newest_outdated(owner, shoot)


async def test_call_sheet_saved_after_change_is_not_outdated(owner, shoot, entry):
    await update_entry(owner, entry, call_time="05:30")

    await create_call_sheet(owner, shoot)

    assert not await is_newest_outdated(owner, shoot)
