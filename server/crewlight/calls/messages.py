"""The wording of a call, shared by its notification, its mail and its page."""

from dataclasses import dataclass
from datetime import timedelta

from crewlight.calls.slots import CallSlot
from crewlight.calls.state import DayState
from crewlight.core.i18n import Language, LocalizedText, localize_date
from crewlight.schedule.call_resolution import format_call_time, localize_shoot_day

NEW_TITLE = LocalizedText(
    en="Your call for {date}: {time}", fr="Votre convocation du {date}\u00a0: {time}"
)
CHANGED_TITLE = LocalizedText(
    en="Call changed for {date}: {time}", fr="Convocation du {date} modifiée\u00a0: {time}"
)
CANCELLED_TITLE = LocalizedText(en="Call cancelled for {date}", fr="Convocation du {date} annulée")
REMINDER_TITLE = LocalizedText(
    en="Please confirm your call for {date}: {time}",
    fr="Confirmez votre convocation du {date}\u00a0: {time}",
)

AFTER_MIDNIGHT = LocalizedText(en="After midnight, on {date}", fr="Après minuit, le {date}")
PREVIOUS_CALL = LocalizedText(en="Was {call}", fr="Avant\u00a0: {call}")


@dataclass(frozen=True)
class CallMessage:
    """Members with equal messages are notified together. `slot` is None for a cancellation."""

    slot: CallSlot | None
    previous_slot: CallSlot | None = None
    is_reminder: bool = False


def format_slot_time(slot: CallSlot) -> str:
    return format_call_time(slot.call_time, slot.is_next_day)


def build_title(day: DayState, message: CallMessage) -> LocalizedText:
    date = localize_date(day.date)
    if message.slot is None:
        return CANCELLED_TITLE.format(date=date)
    time = format_slot_time(message.slot)
    if message.is_reminder:
        return REMINDER_TITLE.format(date=date, time=time)
    return (CHANGED_TITLE if message.previous_slot else NEW_TITLE).format(date=date, time=time)


def _format_shoot(day: DayState, language: Language) -> str:
    if day.shoot_day is None:
        return day.shoot.title
    return f"{day.shoot.title} · {localize_shoot_day(day.shoot_day).translate(language)}"


def _format_previous_call(previous_slot: CallSlot, slot: CallSlot | None) -> str:
    """Include the previous location only if it no longer applies."""
    time = format_slot_time(previous_slot)
    if previous_slot.location in (None, slot.location if slot else None):
        return time
    return f"{time}, {previous_slot.location}"


def build_detail_lines(day: DayState, message: CallMessage, language: Language) -> list[str]:
    slot, lines = message.slot, [_format_shoot(day, language)]
    if slot and slot.is_next_day:
        next_date = localize_date(day.date + timedelta(days=1))
        lines.append(AFTER_MIDNIGHT.format(date=next_date).translate(language))
    if slot and slot.location:
        lines.append(slot.location)
    if message.previous_slot:
        previous_call = _format_previous_call(message.previous_slot, slot)
        lines.append(PREVIOUS_CALL.format(call=previous_call).translate(language))
    return lines
