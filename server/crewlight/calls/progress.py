"""Loads the calls of a whole crew as counts, so that Python handles no row per member."""

import datetime
from collections import Counter
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from crewlight.calls.models import CallRecord
from crewlight.calls.slots import build_slot
from crewlight.calls.state import CallHistory, CallState, DayState
from crewlight.core.queries import count_rows
from crewlight.schedule.call_resolution import resolve_call
from crewlight.schedule.models import ScheduleEntry, ScheduleEntryMember
from crewlight.shoots.models import Membership


def _select_member_groups(
    shoot_id: UUID, dates: Collection[datetime.date], is_counted: ColumnElement[bool]
) -> Executable:
    """Count the members who share a date, the calls that name them and a history.

    A member whom no call of a date names, and who has no record of it, is in no group.
    """
    membership_ids = select(Membership.id).where(is_counted)
    entry_ids = func.array_agg(aggregate_order_by(ScheduleEntry.id, ScheduleEntry.id))
    named_calls = (
        select(ScheduleEntryMember.membership_id, ScheduleEntry.date, entry_ids.label("entry_ids"))
        .join_from(ScheduleEntry, ScheduleEntryMember)
        .where(
            ScheduleEntry.shoot_id == shoot_id,
            ScheduleEntry.date.in_(dates),
            ScheduleEntry.is_call,
            ScheduleEntryMember.membership_id.in_(membership_ids),
        )
        .group_by(ScheduleEntryMember.membership_id, ScheduleEntry.date)
        .subquery()
    )
    records = select(CallRecord).where(
        CallRecord.membership_id.in_(membership_ids), CallRecord.date.in_(dates)
    )
    record = aliased(CallRecord, records.subquery())
    group_columns = (
        func.coalesce(named_calls.c.date, record.date),
        named_calls.c.entry_ids,
        *(getattr(record, name) for name in CallHistory._fields),
    )
    is_same_call = (record.membership_id == named_calls.c.membership_id) & (
        record.date == named_calls.c.date
    )
    return (
        select(func.count(), *group_columns)
        .join_from(named_calls, record, is_same_call, full=True)
        .group_by(*group_columns)
    )


async def count_crew_calls(
    session: AsyncSession, membership: Membership, days: Sequence[DayState]
) -> dict[datetime.date, Counter[CallState]]:
    """Count the members in each state on each of `days`, which hold the calls of `membership`."""
    days_by_date = {day.date: day for day in days}
    is_other_member = (Membership.shoot_id == membership.shoot_id) & (
        Membership.id != membership.id
    )
    call_counts = {day.date: Counter[CallState](day.calls) for day in days}

    groups = await session.execute(
        _select_member_groups(membership.shoot_id, days_by_date, is_other_member)
    )
    for member_count, date, entry_ids, *history_values in groups:
        entries = days_by_date[date].entries
        named_entries = [entry for entry in entries if entry.id in (entry_ids or ())]
        slot = build_slot(resolve_call(entries, named_entries))
        call_counts[date][CallState(slot, CallHistory(*history_values))] += member_count

    total_member_count = await count_rows(session, is_other_member) + 1
    for day in days:
        ungrouped_count = total_member_count - call_counts[day.date].total()
        # Counter addition drops a count that a concurrent departure made negative.
        call_counts[day.date] += Counter(
            {CallState(day.general_slot, CallHistory()): ungrouped_count}
        )
    return call_counts
