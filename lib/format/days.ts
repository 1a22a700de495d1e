import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from '@/lib/format/dates';
import { getToday, serializeWallClock } from '@/lib/format/wall-clock';

// Every date here is a yyyy-MM-dd string.

export function addDaysToDate(date: string, dayCount: number): string {
  return serializeWallClock(addDays(parseISO(date), dayCount), 'date');
}

/** 0 if `date` is today in `timeZone`, and negative if it has passed. */
export function countDaysUntil(date: string, timeZone: string): number {
  return differenceInCalendarDays(parseISO(date), parseISO(getToday(timeZone)));
}

/** "Wed 10 Mar". */
export function formatShortDay(date: string): string {
  return formatDate(date, 'EEE d MMM');
}

/** "Wednesday 10 March", with the year only if it is not the current one. */
export function formatLongDay(date: string): string {
  return formatDate(date, isThisYear(parseISO(date)) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}
