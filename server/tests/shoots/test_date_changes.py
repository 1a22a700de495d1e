import pytest

from tests.support.notifications import list_notifications
from tests.support.positions import create_position, list_positions


async def update_shoot(owner, shoot, **changes):
    (await owner.patch(f"/shoots/{shoot['id']}", json=changes)).raise_for_status()


async def test_crew_is_notified_of_new_dates(owner, member, shoot):
    await update_shoot(owner, shoot, start_date="2090-03-10")

    [notification] = await list_notifications(member, "shoot")
    assert notification["title"] == "New dates for The Last Keeper"


async def test_owner_is_not_notified_of_new_dates(owner, shoot):
    await update_shoot(owner, shoot, start_date="2090-03-10")

    assert await list_notifications(owner, "shoot") == []


async def test_edit_with_same_dates_notifies_nobody(owner, member, shoot):
    await update_shoot(owner, shoot, title="Low Tide", start_date=shoot["start_date"])

    assert await list_notifications(member, "shoot") == []


@pytest.mark.parametrize(
    ("available_from", "expected_date"),
    [("2090-03-08", "2090-03-10"), ("2090-03-12", "2090-03-12")],
)
async def test_only_position_of_first_day_follows_start_date(
    owner, shoot, available_from, expected_date
):
    await create_position(owner, shoot, available_from=available_from)

    await update_shoot(owner, shoot, start_date="2090-03-10")

    [position] = await list_positions(owner, shoot)
    assert position["available_from"] == expected_date
