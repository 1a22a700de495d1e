"""Builds the API's schemas from a DayState."""

from uuid import UUID

from crewlight.calls.schemas import CallDay, CallProgress, OwnCall
from crewlight.calls.slots import CallSlot
from crewlight.calls.state import CALL_GRACE_PERIOD, CallState, DayState


def build_own_call(day: DayState, call: CallState, slot: CallSlot) -> OwnCall:
    history, starts_at = call.history, day.get_start(slot)
    return OwnCall(
        shoot_id=day.shoot.id,
        shoot_title=day.shoot.title,
        time_zone=day.shoot.time_zone,
        date=day.date,
        shoot_day=day.shoot_day,
        slot=slot,
        previous_slot=call.previous_slot,
        general_slot=day.general_slot,
        changed_at=history.sent_at if history.replaced_slot and not call.is_unsent else None,
        starts_at=starts_at,
        expires_at=starts_at + CALL_GRACE_PERIOD,
        is_confirmed=call.is_confirmed,
    )


def _build_progress(day: DayState, viewer_id: UUID) -> CallProgress:
    histories = [call.history for call in day.calls]
    return CallProgress(
        called_count=sum(call.slot is not None for call in day.calls),
        confirmed_count=sum(call.is_confirmed for call in day.calls),
        unsent_count=sum(call.is_unsent for call in day.calls),
        remindable_count=len(day.list_remindable_calls(viewer_id)),
        sent_at=max((history.sent_at for history in histories if history.sent_at), default=None),
        reminded_at=max(
            (history.reminded_at for history in histories if history.reminded_at), default=None
        ),
    )


def build_call_day(day: DayState, viewer_id: UUID, *, has_progress: bool) -> CallDay:
    call = day.get_call(viewer_id)
    return CallDay(
        date=day.date,
        shoot_day=day.shoot_day,
        general_slot=day.general_slot,
        first_slot=day.slots[0] if day.slots else None,
        expires_at=day.get_start(day.slots[-1]) + CALL_GRACE_PERIOD if day.slots else None,
        ends_at=day.ends_at,
        own_call=build_own_call(day, call, call.slot) if call.slot else None,
        own_cancelled_slot=None if call.slot else call.previous_slot,
        progress=_build_progress(day, viewer_id) if has_progress else None,
    )
