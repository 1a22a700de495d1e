import datetime
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.pagination import Page, PageParams, fetch_page
from crewlight.schedule.errors import EntryNotFoundError
from crewlight.schedule.models import ScheduleEntry, ScheduleEntryMember
from crewlight.schedule.schemas import ScheduleEntryDetail
from crewlight.shoots.models import Membership
from crewlight.shoots.permissions import require_member

# Within a day: entries without a time, then by time, then those after midnight.
SORT_COLUMNS: list[SQLColumnExpression[object]] = [
    ScheduleEntry.date,
    ScheduleEntry.is_next_day,
    func.coalesce(ScheduleEntry.call_time, datetime.time.min),
    ScheduleEntry.created_at,
    ScheduleEntry.id,
]


def _select_entries(
    *member_conditions: ColumnElement[bool],
) -> Select[ScheduleEntry, Sequence[UUID]]:
    member_ids = (
        select(func.array_agg(Membership.user_id))
        .join_from(ScheduleEntryMember, Membership)
        .where(ScheduleEntryMember.entry_id == ScheduleEntry.id, *member_conditions)
    )
    return select(ScheduleEntry, member_ids.scalar_subquery())


def _build_entry_detail(
    entry: ScheduleEntry, member_ids: Sequence[UUID] | None
) -> ScheduleEntryDetail:
    return ScheduleEntryDetail(
        id=entry.id,
        shoot_id=entry.shoot_id,
        date=entry.date,
        call_time=entry.call_time,
        is_next_day=entry.is_next_day,
        location=entry.location,
        note=entry.note,
        is_call=entry.is_call,
        member_ids=None if entry.is_for_everyone else sorted(member_ids or []),
        version=entry.version,
    )


async def fetch_entries(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    member_conditions: Sequence[ColumnElement[bool]] = (),
) -> list[ScheduleEntryDetail]:
    """Return the entries that satisfy `conditions`, in schedule order, with no access check.

    Each entry's `member_ids` holds only the members who satisfy `member_conditions`.
    """
    statement = _select_entries(*member_conditions).where(*conditions).order_by(*SORT_COLUMNS)
    return [_build_entry_detail(*row) for row in await session.execute(statement)]


async def list_entries(
    session: AsyncSession, shoot_id: UUID, date: datetime.date | None = None
) -> list[ScheduleEntryDetail]:
    date_conditions = [ScheduleEntry.date == date] if date else []
    return await fetch_entries(session, ScheduleEntry.shoot_id == shoot_id, *date_conditions)


async def get_entry(session: AsyncSession, entry_id: UUID) -> ScheduleEntryDetail:
    entries = await fetch_entries(session, ScheduleEntry.id == entry_id)
    if not entries:
        raise EntryNotFoundError
    return entries[0]


async def list_call_dates(session: AsyncSession, shoot_id: UUID) -> Sequence[datetime.date]:
    result = await session.scalars(
        select(ScheduleEntry.date)
        .where(ScheduleEntry.shoot_id == shoot_id, ScheduleEntry.is_call)
        .distinct()
    )
    return result.all()


async def list_entry_page(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, params: PageParams
) -> Page[ScheduleEntryDetail]:
    await require_member(session, shoot_id, user_id)
    return await fetch_page(
        session,
        _select_entries().where(ScheduleEntry.shoot_id == shoot_id),
        params,
        sort_columns=SORT_COLUMNS,
        build_item=_build_entry_detail,
    )
