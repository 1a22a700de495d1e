from collections.abc import Sequence
from datetime import date
from uuid import UUID, uuid5

from sqlalchemy import delete, exists, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.events import EventType, publish_shoot_event
from crewlight.core.idempotency import is_retried_create
from crewlight.core.queries import enforce_row_limit, require_scalar
from crewlight.core.schemas import apply_changes
from crewlight.documents.service import mark_call_sheets_outdated
from crewlight.schedule.errors import (
    CallTimeRequiredError,
    EmptyDayError,
    EntryConflictError,
    EntryLimitError,
    EntryNotFoundError,
    SameDateError,
    UnknownMemberError,
)
from crewlight.schedule.models import INITIAL_VERSION, ScheduleEntry, ScheduleEntryMember
from crewlight.schedule.queries import get_entry, list_entries
from crewlight.schedule.schemas import (
    ScheduleDayCopy,
    ScheduleEntryCreate,
    ScheduleEntryDetail,
    ScheduleEntryUpdate,
)
from crewlight.shoots.models import Membership
from crewlight.shoots.permissions import require_editor

MAX_ENTRIES_PER_SHOOT = 2000


def _normalize_entry(entry: ScheduleEntryDetail) -> None:
    """Bring `entry` into its stored form, so that equal entries compare equal."""
    if entry.call_time is None:
        if entry.is_call:
            raise CallTimeRequiredError
        entry.is_next_day = False
    if entry.member_ids:
        entry.member_ids = sorted(set(entry.member_ids))


def _build_column_values(entry: ScheduleEntryDetail) -> dict[str, object]:
    return {**entry.model_dump(exclude={"member_ids"}), "is_for_everyone": entry.member_ids is None}


async def _insert_entry_members(
    session: AsyncSession, shoot_id: UUID, entries: Sequence[ScheduleEntryDetail]
) -> None:
    user_ids = {user_id for entry in entries for user_id in entry.member_ids or ()}
    if not user_ids:
        return
    memberships = await session.scalars(
        select(Membership).where(Membership.shoot_id == shoot_id, Membership.user_id.in_(user_ids))
    )
    membership_ids = {membership.user_id: membership.id for membership in memberships}
    if len(membership_ids) < len(user_ids):
        raise UnknownMemberError
    rows = [
        {"entry_id": entry.id, "membership_id": membership_ids[user_id]}
        for entry in entries
        for user_id in entry.member_ids or ()
    ]
    await session.execute(insert(ScheduleEntryMember), rows)


async def _propagate_change(session: AsyncSession, shoot_id: UUID, dates: set[date]) -> None:
    await mark_call_sheets_outdated(session, shoot_id, dates)
    await publish_shoot_event(session, EventType.SCHEDULE_CHANGED, shoot_id)


async def _insert_entries(
    session: AsyncSession, shoot_id: UUID, entries: Sequence[ScheduleEntryDetail]
) -> None:
    is_on_shoot = ScheduleEntry.shoot_id == shoot_id
    await enforce_row_limit(
        session, is_on_shoot, MAX_ENTRIES_PER_SHOOT, EntryLimitError, added_count=len(entries)
    )
    session.add_all(ScheduleEntry(**_build_column_values(entry)) for entry in entries)
    await session.flush()
    await _insert_entry_members(session, shoot_id, entries)
    await _propagate_change(session, shoot_id, {entry.date for entry in entries})


async def _replace_entry(
    session: AsyncSession, stored_entry: ScheduleEntryDetail, entry: ScheduleEntryDetail
) -> None:
    """Store `entry`, whose `version` is the one that the client edited."""
    # A retry after a lost response has an outdated version but changes nothing.
    if entry.model_dump(exclude={"version"}) == stored_entry.model_dump(exclude={"version"}):
        return
    if entry.version != stored_entry.version:
        raise EntryConflictError
    values = {**_build_column_values(entry), "version": entry.version + 1}
    await session.execute(update(ScheduleEntry).filter_by(id=entry.id).values(values))
    await session.execute(delete(ScheduleEntryMember).filter_by(entry_id=entry.id))
    await _insert_entry_members(session, entry.shoot_id, [entry])
    await _propagate_change(session, entry.shoot_id, {stored_entry.date, entry.date})


async def _require_entry_editor(session: AsyncSession, entry_id: UUID, user_id: UUID) -> UUID:
    """Lock the shoot of `entry_id` for an editor's write, and return the shoot's id."""
    statement = select(ScheduleEntry.shoot_id).filter_by(id=entry_id)
    shoot_id = await require_scalar(session, statement, EntryNotFoundError)
    await require_editor(session, shoot_id, user_id, for_update=True)
    return shoot_id


async def _resolve_is_call(session: AsyncSession, values: ScheduleEntryCreate) -> bool:
    if values.is_call is not None:
        return values.is_call
    other_timed_entry = exists().where(
        ScheduleEntry.shoot_id == values.shoot_id,
        ScheduleEntry.date == values.date,
        ScheduleEntry.call_time.is_not(None),
        ScheduleEntry.id != values.id,
    )
    return values.call_time is not None and not await session.scalar(select(other_timed_entry))


async def create_entry(session: AsyncSession, user_id: UUID, values: ScheduleEntryCreate) -> None:
    await require_editor(session, values.shoot_id, user_id, for_update=True)
    entry = ScheduleEntryDetail(
        **values.model_dump(exclude={"is_call"}),
        is_call=await _resolve_is_call(session, values),
        version=INITIAL_VERSION,
    )
    _normalize_entry(entry)
    is_on_shoot = ScheduleEntry.shoot_id == entry.shoot_id
    if await is_retried_create(session, ScheduleEntry.id, entry.id, ownership=is_on_shoot):
        # The user can edit the form between a lost response and the retry.
        await _replace_entry(session, await get_entry(session, entry.id), entry)
    else:
        await _insert_entries(session, entry.shoot_id, [entry])


async def update_entry(
    session: AsyncSession, entry_id: UUID, user_id: UUID, changes: ScheduleEntryUpdate
) -> None:
    await _require_entry_editor(session, entry_id, user_id)
    stored_entry = await get_entry(session, entry_id)
    entry = stored_entry.model_copy()
    apply_changes(entry, changes)
    _normalize_entry(entry)
    await _replace_entry(session, stored_entry, entry)


async def delete_entry(session: AsyncSession, entry_id: UUID, user_id: UUID) -> None:
    shoot_id = await _require_entry_editor(session, entry_id, user_id)
    statement = delete(ScheduleEntry).filter_by(id=entry_id).returning(ScheduleEntry.date)
    await _propagate_change(session, shoot_id, set(await session.scalars(statement)))


async def copy_day(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, values: ScheduleDayCopy
) -> None:
    """Add the entries of `source_date` to those of `target_date`."""
    await require_editor(session, shoot_id, user_id, for_update=True)
    if values.target_date == values.source_date:
        raise SameDateError
    source_entries = await list_entries(session, shoot_id, values.source_date)
    if not source_entries:
        raise EmptyDayError
    copies = [
        entry.model_copy(
            update={
                # A retry derives the same ids, and so recognizes the copies that it already made.
                "id": uuid5(values.id, f"{entry.id}/{values.target_date}"),
                "date": values.target_date,
                "version": INITIAL_VERSION,
            }
        )
        for entry in source_entries
    ]
    earlier_copy = exists().where(ScheduleEntry.id.in_([copy.id for copy in copies]))
    if not await session.scalar(select(earlier_copy)):
        await _insert_entries(session, shoot_id, copies)
