import asyncio
from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from crewlight.cv.models import CvEntry
from crewlight.shoots.models import Shoot
from crewlight.tasks.wrapping import wrap_ended_shoots
from tests.support.shoots import create_draft, create_shoot


async def test_concurrent_wraps_create_one_cv_entry_per_member(app, owner, shoot, member):
    await asyncio.gather(*(owner.post(f"/shoots/{shoot['id']}/wrap") for _ in range(3)))

    async with app.state.session_factory() as session:
        user_ids = await session.scalars(select(CvEntry.user_id))
    assert sorted(map(str, user_ids)) == sorted([owner.id, member.id])


async def test_wrap_fails_for_draft_that_has_not_ended(owner):
    draft = await create_draft(owner)

    assert (await owner.post(f"/shoots/{draft['id']}/wrap")).json()["code"] == "shoot_not_published"


async def test_wrap_succeeds_for_ended_draft(owner):
    draft = await create_draft(owner, start_date="2020-01-01", end_date="2020-01-02")

    assert (await owner.post(f"/shoots/{draft['id']}/wrap")).json()["status"] == "wrapped"


@pytest.mark.parametrize("region", ["FR-974", "FR-BRE", "US-CA"])
@pytest.mark.parametrize(
    ("local_time", "expected_status"),
    [("2090-06-01T23:30", "published"), ("2090-06-02T00:01", "wrapped")],
)
async def test_job_wraps_shoot_after_local_midnight(
    owner, job_context, time_machine, region, local_time, expected_status
):
    shoot = await create_shoot(owner, region=region, end_date="2090-06-01")
    time_zone = ZoneInfo(shoot["time_zone"])
    time_machine.move_to(datetime.fromisoformat(local_time).replace(tzinfo=time_zone).timestamp())

    await wrap_ended_shoots(job_context)

    async with job_context.session_factory() as session:
        assert await session.scalar(select(Shoot.status)) == expected_status


async def test_wrapped_draft_is_not_found_for_non_member(owner, user):
    draft = await create_draft(owner, start_date="2020-01-01", end_date="2020-01-02")

    await owner.post(f"/shoots/{draft['id']}/wrap")

    assert (await user.get(f"/shoots/{draft['id']}")).status_code == 404
