from datetime import date, time
from uuid import uuid4

import pytest

from crewlight.schedule.call_resolution import (
    ShootDay,
    find_general_call,
    find_member_call,
    find_shoot_day,
)
from crewlight.schedule.schemas import ScheduleEntryDetail
from crewlight.shoots.models import Shoot

USER_ID = uuid4()


def build_entry(hour, member_ids=None, is_call=True, is_next_day=False):
    return ScheduleEntryDetail(
        id=uuid4(),
        shoot_id=uuid4(),
        date=date(2027, 3, 10),
        call_time=time(hour),
        is_next_day=is_next_day,
        location=None,
        note=None,
        is_call=is_call,
        member_ids=member_ids,
        version=1,
    )


def test_general_call_is_earliest_call_for_everyone():
    entries = [build_entry(6, is_call=False), build_entry(7, [USER_ID]), *map(build_entry, [9, 8])]

    assert find_general_call(entries).call_time == time(8)


def test_call_after_midnight_is_later_than_evening_call():
    entries = [build_entry(1, is_next_day=True), build_entry(18)]

    assert find_general_call(entries).call_time == time(18)


def test_call_whose_members_all_left_is_not_general_call():
    assert find_general_call([build_entry(7, member_ids=[])]) is None


@pytest.mark.parametrize("hour", [6, 11])
def test_call_that_names_member_overrides_general_call(hour):
    entries = [build_entry(8), build_entry(hour, [USER_ID])]

    assert find_member_call(entries, USER_ID).call_time == time(hour)


def test_member_without_named_call_has_general_call():
    entries = [build_entry(6, [uuid4()]), build_entry(7, [USER_ID], is_call=False), build_entry(8)]

    assert find_member_call(entries, USER_ID).call_time == time(8)


def test_member_has_no_call_when_only_others_are_called():
    assert find_member_call([build_entry(6, [uuid4()])], USER_ID) is None


@pytest.mark.parametrize(
    ("call_days", "day", "expected_shoot_day"),
    [
        pytest.param([*range(8, 13), *range(15, 20)], 15, ShootDay(6, 10), id="weekend off"),
        pytest.param([10], 10, ShootDay(3, 12), id="one day planned"),
        pytest.param([5, 8], 8, ShootDay(1, 12), id="recce is not counted"),
        pytest.param([5, 8], 5, None, id="recce has no number"),
        pytest.param([12, 15], 13, None, id="day off has no number"),
    ],
)
def test_shoot_day_numbering(call_days, day, expected_shoot_day):
    shoot = Shoot(start_date=date(2027, 3, 8), end_date=date(2027, 3, 19))
    call_dates = [date(2027, 3, call_day) for call_day in call_days]

    assert find_shoot_day(shoot, call_dates, date(2027, 3, day)) == expected_shoot_day
