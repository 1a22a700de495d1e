import * as z from 'zod/mini';

import { formatDateRange } from '@/lib/format/dates';
import { addDaysToDate } from '@/lib/format/days';
import { getToday } from '@/lib/format/wall-clock';
import { i18n } from '@/lib/i18n/i18n';
import type { ListingFilters } from '@/lib/listings/filter-store';

export type DateFilter = Pick<ListingFilters, 'date_from' | 'date_to'>;

/** Either bound may stay ''. */
export const dateFilterSchema = z.object({ date_from: z.string(), date_to: z.string() }).check(
  z.refine((values) => values.date_to === '' || values.date_from <= values.date_to, {
    path: ['date_to'],
    error: () => i18n.t('listings.dates.orderError'),
  }),
);

/** Returns the range of `dayCount` days that starts today. */
export function buildUpcomingRange(dayCount: number): DateFilter {
  const today = getToday();
  return { date_from: today, date_to: addDaysToDate(today, dayCount - 1) };
}

/** Returns undefined if neither bound is set. */
export function formatDateFilter({ date_from: from, date_to: to }: DateFilter): string | undefined {
  if (from && to) return formatDateRange(from, to);
  if (from) return i18n.t('listings.dates.fromDate', { date: formatDateRange(from, from) });
  if (to) return i18n.t('listings.dates.untilDate', { date: formatDateRange(to, to) });
  return undefined;
}
