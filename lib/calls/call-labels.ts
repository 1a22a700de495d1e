import type { CallSlot, OwnCall, ShootDay } from '@/lib/api/generated/api.schemas';
import { formatDate } from '@/lib/format/dates';
import { addDaysToDate, countDaysUntil, formatShortDay } from '@/lib/format/days';
import { i18n } from '@/lib/i18n/i18n';

export function formatSlotTime(slot: CallSlot): string {
  return slot.is_next_day ? `${slot.call_time}\u00a0${i18n.t('schedule.nextDay')}` : slot.call_time;
}

export function formatSlot(slot: CallSlot): string {
  return [formatSlotTime(slot), slot.location].filter(Boolean).join(', ');
}

export function formatShootDay(shootDay: ShootDay | null): string | null {
  return (
    shootDay && i18n.t('calls.shootDay', { number: shootDay.day_number, total: shootDay.day_count })
  );
}

/** "Today" or "Tomorrow" in `timeZone`, or null for any other date. */
export function formatRelativeDay(date: string, timeZone: string): string | null {
  const dayOffset = countDaysUntil(date, timeZone);
  if (dayOffset === 0) return i18n.t('calls.today');
  return dayOffset === 1 ? i18n.t('calls.tomorrow') : null;
}

/** A "+1" call names both dates, because "Today" or "Tomorrow" would be ambiguous. */
export function formatCallDay({ date, slot, time_zone: timeZone }: OwnCall): string {
  if (slot.is_next_day) {
    return i18n.t('calls.night', {
      start: formatDate(date, 'EEE d'),
      end: formatShortDay(addDaysToDate(date, 1)),
    });
  }
  return [formatRelativeDay(date, timeZone), formatShortDay(date)].filter(Boolean).join(', ');
}
