"""Confirmation of a call, in the app or through a mailed link."""

import datetime
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.calls.errors import CallChangedError, NoCallError
from crewlight.calls.loading import load_day, load_days
from crewlight.calls.models import CallRecord
from crewlight.calls.records import insert_missing_records, update_records
from crewlight.calls.schemas import CallConfirmation, OwnCall
from crewlight.calls.slots import CallSlot, compute_slot_digest
from crewlight.calls.state import DayState, MemberCall
from crewlight.calls.views import build_own_call
from crewlight.core.events import EventType, publish_user_event
from crewlight.shoots.memberships import select_member_ids
from crewlight.shoots.models import Membership, Shoot, ShootStatus
from crewlight.shoots.permissions import lock_shoot, require_member


async def _store_confirmation(session: AsyncSession, day: DayState, call: MemberCall) -> MemberCall:
    await insert_missing_records(session, day.date, [call])
    await update_records(session, day.date, [call], confirmed_slot=call.slot)
    # Not a room event: every member would refetch once for each confirmation.
    viewer_ids = await session.scalars(
        select_member_ids(day.shoot.id).where(
            Membership.is_editor
            | Membership.user_id.in_([day.shoot.owner_id, call.membership.user_id])
        )
    )
    await publish_user_event(session, EventType.CALLS_CHANGED, viewer_ids.all(), day.shoot.id)
    return replace(call, history=call.history._replace(confirmed_slot=call.slot))


async def confirm_call(
    session: AsyncSession,
    shoot_id: UUID,
    date: datetime.date,
    user_id: UUID,
    values: CallConfirmation,
) -> OwnCall:
    shoot = await require_member(session, shoot_id, user_id, for_update=True)
    day = await load_day(session, shoot, date, user_id)
    call = day.get_call(user_id)
    if call.slot is None:
        raise NoCallError
    if call.slot != CallSlot(values.call_time, values.is_next_day, values.location):
        raise CallChangedError
    return build_own_call(day, await _store_confirmation(session, day, call), call.slot)


async def find_linked_day(session: AsyncSession, token: str) -> DayState | None:
    """Load the one call that `token` names.

    Return None if the member has left, the shoot is archived or the day has ended.
    """
    # PostgreSQL rejects a NUL character in a parameter.
    if not token.isalnum():
        return None
    result = await session.execute(
        select(Shoot, Membership, CallRecord.date)
        .join_from(CallRecord, Membership)
        .join(Shoot, Shoot.id == Membership.shoot_id)
        .where(CallRecord.token == token, Shoot.status != ShootStatus.ARCHIVED)
    )
    row = result.one_or_none()
    if row is None:
        return None
    shoot, membership, date = row
    [day] = await load_days(session, [(shoot, date)], [membership])
    return None if day.has_ended else day


async def confirm_linked_call(
    session: AsyncSession, token: str, slot_digest: str
) -> DayState | None:
    """Confirm the linked call if `slot_digest` still matches it, and return its day either way."""
    day = await find_linked_day(session, token)
    if day is None:
        return None
    await lock_shoot(session, day.shoot.id)
    # The schedule, the record or the membership may have changed during the wait for the lock.
    session.expire_all()
    day = await find_linked_day(session, token)
    if day is None:
        return None
    [call] = day.calls
    if call.slot and compute_slot_digest(call.slot) == slot_digest:
        return replace(day, calls=[await _store_confirmation(session, day, call)])
    return day
