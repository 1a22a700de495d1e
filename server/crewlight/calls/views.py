"""Builds the API's schemas from a DayState."""

from collections import Counter
from uuid import UUID

from crewlight.calls.schemas import CallDay, CallProgress, OwnCall
from crewlight.calls.slots import CallSlot
from crewlight.calls.state import CALL_GRACE_PERIOD, CallState, DayState, MemberCall


def build_own_call(day: DayState, call: MemberCall, slot: CallSlot) -> OwnCall:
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


def _build_progress(call_counts: Counter[CallState], own_call: MemberCall) -> CallProgress:
    """`own_call` is a key of its own in `call_counts`, so that counts can exclude the viewer."""
    groups, histories = call_counts.items(), [call.history for call in call_counts]
    return CallProgress(
        called_count=sum(count for call, count in groups if call.slot),
        confirmed_count=sum(count for call, count in groups if call.is_confirmed),
        unsent_count=sum(count for call, count in groups if call.is_unsent and call != own_call),
        remindable_count=sum(
            count for call, count in groups if call.is_awaiting_confirmation and call != own_call
        ),
        sent_at=max((history.sent_at for history in histories if history.sent_at), default=None),
        reminded_at=max(
            (history.reminded_at for history in histories if history.reminded_at), default=None
        ),
    )


def build_call_day(
    day: DayState, viewer_id: UUID, call_counts: Counter[CallState] | None
) -> CallDay:
    """`call_counts` covers the whole crew. Without it, the day has no progress."""
    call = day.get_call(viewer_id)
    return CallDay(
        date=day.date,
        shoot_day=day.shoot_day,
        general_slot=day.general_slot,
        first_slot=day.slots[0] if day.slots else None,
        expires_at=day.get_start(day.slots[-1]) + CALL_GRACE_PERIOD if day.slots else None,
        ends_at=day.get_end(call_counts or day.calls),
        own_call=build_own_call(day, call, call.slot) if call.slot else None,
        own_cancelled_slot=None if call.slot else call.previous_slot,
        progress=_build_progress(call_counts, call) if call_counts else None,
    )
