"""Send call and Remind. The shoot's lock serializes them, so a repeated request sends nothing."""

import datetime
from uuid import UUID

from more_itertools import map_reduce
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.calls.delivery import deliver_messages
from crewlight.calls.errors import DayEndedError
from crewlight.calls.loading import load_day
from crewlight.calls.messages import CallMessage
from crewlight.calls.records import insert_missing_records, update_records
from crewlight.calls.schemas import CallDelivery
from crewlight.calls.state import DayState, MemberCall
from crewlight.core.clock import get_current_time
from crewlight.shoots.permissions import require_editor

MIN_REMINDER_INTERVAL = datetime.timedelta(minutes=10)


async def _lock_open_day(
    session: AsyncSession, shoot_id: UUID, date: datetime.date, user_id: UUID
) -> DayState:
    shoot = await require_editor(session, shoot_id, user_id, for_update=True)
    day = await load_day(session, shoot, date)
    if day.has_ended:
        raise DayEndedError
    return day


def _build_change_message(call: MemberCall) -> CallMessage:
    slots = (call.history.confirmed_slot, call.history.sent_slot)
    return CallMessage(call.slot, call.find_other_slot(*slots))


async def send_call(
    session: AsyncSession, shoot_id: UUID, date: datetime.date, user_id: UUID
) -> CallDelivery:
    """Notify the members whose call is unsent. The sender's own is confirmed instead."""
    day = await _lock_open_day(session, shoot_id, date, user_id)
    unsent_calls = [call for call in day.calls if call.is_unsent]
    await insert_missing_records(session, date, unsent_calls)
    # Otherwise a later change back to the confirmed slot would count as confirmed.
    unconfirmed_calls = [call for call in unsent_calls if not call.is_confirmed]
    await update_records(session, date, unconfirmed_calls, confirmed_slot=None)
    for message, calls in map_reduce(unsent_calls, keyfunc=_build_change_message).items():
        await update_records(
            session,
            date,
            calls,
            sent_slot=message.slot,
            replaced_slot=message.previous_slot,
            sent_at=get_current_time(),
            reminded_at=None,
        )

    own_call = day.get_call(user_id)
    if own_call.is_unsent:
        await update_records(session, date, [own_call], confirmed_slot=own_call.slot)
    other_calls = [call for call in unsent_calls if call != own_call]
    calls_by_message = map_reduce(other_calls, keyfunc=_build_change_message)
    return await deliver_messages(session, day, calls_by_message)


def _is_recently_reminded(call: MemberCall) -> bool:
    reminded_at = call.history.reminded_at
    return reminded_at is not None and get_current_time() - reminded_at < MIN_REMINDER_INTERVAL


async def send_reminder(
    session: AsyncSession, shoot_id: UUID, date: datetime.date, user_id: UUID
) -> CallDelivery:
    day = await _lock_open_day(session, shoot_id, date, user_id)
    calls = [call for call in day.list_remindable_calls(user_id) if not _is_recently_reminded(call)]
    calls_by_message = map_reduce(
        calls, keyfunc=lambda call: CallMessage(call.slot, call.previous_slot, is_reminder=True)
    )
    await update_records(session, date, calls, reminded_at=get_current_time())
    return await deliver_messages(session, day, calls_by_message)
