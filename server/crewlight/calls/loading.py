"""Loads DayState values with a fixed number of statements. The caller has checked access."""

import datetime
from collections.abc import Sequence
from uuid import UUID

from more_itertools import map_reduce
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.calls.models import CallRecord
from crewlight.calls.slots import build_slot
from crewlight.calls.state import CallHistory, DayState, MemberCall
from crewlight.schedule.call_resolution import find_member_call, find_shoot_day
from crewlight.schedule.models import ScheduleEntry, ScheduleEntryMember
from crewlight.schedule.queries import fetch_entries
from crewlight.shoots.models import Membership, Shoot


async def _list_memberships(
    session: AsyncSession, shoot_id: UUID, user_id: UUID | None = None
) -> Sequence[Membership]:
    statement = select(Membership).where(Membership.shoot_id == shoot_id)
    if user_id:
        statement = statement.where(Membership.user_id == user_id)
    return (await session.scalars(statement)).all()


async def _fetch_histories(
    session: AsyncSession, membership_ids: Sequence[UUID], dates: set[datetime.date]
) -> dict[tuple[UUID, datetime.date], CallHistory]:
    rows = await session.execute(
        select(
            CallRecord.membership_id,
            CallRecord.date,
            *(getattr(CallRecord, name) for name in CallHistory._fields),
        ).where(
            CallRecord.membership_id.in_(membership_ids),
            CallRecord.date.in_(dates),
        )
    )
    return {(membership_id, date): CallHistory(*values) for membership_id, date, *values in rows}


async def load_days(
    session: AsyncSession,
    day_keys: Sequence[tuple[Shoot, datetime.date]],
    memberships: Sequence[Membership],
) -> list[DayState]:
    """Return one DayState for each of `day_keys`, with the calls of that shoot's `memberships`."""
    dates = {date for _, date in day_keys}
    shoot_ids = {shoot.id for shoot, _ in day_keys}
    membership_ids = [membership.id for membership in memberships]
    is_shoot_call = ScheduleEntry.shoot_id.in_(shoot_ids) & ScheduleEntry.is_call
    call_dates_by_shoot = map_reduce(
        await session.execute(
            select(ScheduleEntry.shoot_id, ScheduleEntry.date).where(is_shoot_call).distinct()
        ),
        keyfunc=lambda row: row.shoot_id,
        valuefunc=lambda row: row.date,
    )
    entries_by_day = map_reduce(
        await fetch_entries(
            session,
            is_shoot_call,
            ScheduleEntry.date.in_(dates),
            member_conditions=[ScheduleEntryMember.membership_id.in_(membership_ids)],
        ),
        keyfunc=lambda entry: (entry.shoot_id, entry.date),
    )
    histories = await _fetch_histories(session, membership_ids, dates)

    def build_day(shoot: Shoot, date: datetime.date) -> DayState:
        entries = entries_by_day.get((shoot.id, date), [])
        return DayState(
            shoot=shoot,
            date=date,
            shoot_day=find_shoot_day(shoot, call_dates_by_shoot.get(shoot.id, []), date),
            entries=entries,
            calls=[
                MemberCall(
                    membership=membership,
                    slot=build_slot(find_member_call(entries, membership.user_id)),
                    history=histories.get((membership.id, date), CallHistory()),
                )
                for membership in memberships
                if membership.shoot_id == shoot.id
            ],
        )

    return [build_day(shoot, date) for shoot, date in day_keys]


async def load_day(
    session: AsyncSession, shoot: Shoot, date: datetime.date, user_id: UUID | None = None
) -> DayState:
    """Load the call of `user_id`, or those of the whole crew if it is None."""
    memberships = await _list_memberships(session, shoot.id, user_id)
    [day] = await load_days(session, [(shoot, date)], memberships)
    return day
