import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { ScheduleEntryDetail, ShootSummary } from '@/lib/api/generated/api.schemas';
import { addDaysToDate } from '@/lib/format/days';
import { getToday } from '@/lib/format/wall-clock';

// Bounds the work for a mistyped end year. A later date is listed once it has an entry.
const MAX_SHOOT_DATE_COUNT = 1000;

export function isCalendarDate(value: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
}

export function listShootDates({ start_date, end_date }: ShootSummary): string[] {
  const dayCount = differenceInCalendarDays(parseISO(end_date), parseISO(start_date)) + 1;
  return Array.from({ length: Math.min(dayCount, MAX_SHOOT_DATE_COUNT) }, (_, index) =>
    addDaysToDate(start_date, index),
  );
}

export function listDayEntries(
  entries: ScheduleEntryDetail[],
  date: string,
): ScheduleEntryDetail[] {
  return entries.filter((entry) => entry.date === date);
}

/** Today at the shoot, or its start date if that is later. */
export function getFirstRemainingDate(shoot: ShootSummary): string {
  const today = getToday(shoot.time_zone);
  return today < shoot.start_date ? shoot.start_date : today;
}

/** Today or the next date with entries. Without one, the day of the shoot nearest to today. */
export function findDefaultDate(shoot: ShootSummary, entries: ScheduleEntryDetail[]): string {
  const today = getToday(shoot.time_zone);
  const nextEntry = entries.find((entry) => entry.date >= today);
  if (nextEntry) return nextEntry.date;
  if (today > shoot.end_date) return entries.at(-1)?.date ?? shoot.end_date;
  return getFirstRemainingDate(shoot);
}

/** The first date from `startDate` on that none of `items` has. */
export function findFirstFreeDate(items: { date: string }[], startDate: string): string {
  const usedDates = new Set(items.map((item) => item.date));
  let date = startDate;
  while (usedDates.has(date)) date = addDaysToDate(date, 1);
  return date;
}
