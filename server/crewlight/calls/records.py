"""CallRecord writes. The caller holds the shoot's lock."""

import datetime
from collections.abc import Sequence

from sqlalchemy import ColumnElement, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.calls.models import CallRecord
from crewlight.calls.state import MemberCall


def is_record_of(date: datetime.date, calls: Sequence[MemberCall]) -> ColumnElement[bool]:
    membership_ids = [call.membership.id for call in calls]
    return CallRecord.membership_id.in_(membership_ids) & (CallRecord.date == date)


async def insert_missing_records(
    session: AsyncSession, date: datetime.date, calls: Sequence[MemberCall]
) -> None:
    if rows := [{"membership_id": call.membership.id, "date": date} for call in calls]:
        await session.execute(insert(CallRecord).values(rows).on_conflict_do_nothing())


async def update_records(
    session: AsyncSession, date: datetime.date, calls: Sequence[MemberCall], **values: object
) -> None:
    await session.execute(update(CallRecord).where(is_record_of(date, calls)).values(**values))
