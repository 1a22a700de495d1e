import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';

import { getDateLocale, i18n } from '@/lib/i18n/i18n';

/** Formats an API date or timestamp with a date-fns pattern, in the app's language. */
export function formatDate(value: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(value), pattern, { locale: getDateLocale() });
}

/** Short: "8–19 Mar", with the year only if it is not the current one. Long: "8–19 March 2027". */
export function formatDateRange(
  startDate: string,
  endDate: string,
  length: 'short' | 'long' = 'short',
): string {
  const [start, end] = [parseISO(startDate), parseISO(endDate)];
  const dayAndMonth = length === 'long' ? 'd MMMM' : 'd MMM';
  const hasYear = length === 'long' || !isThisYear(start) || !isThisYear(end);
  const endPattern = hasYear ? `${dayAndMonth} yyyy` : dayAndMonth;
  const endText = formatDate(endDate, endPattern);
  if (startDate === endDate) return endText;
  if (isSameMonth(start, end)) return `${formatDate(startDate, 'd')}–${endText}`;
  return `${formatDate(startDate, isSameYear(start, end) ? dayAndMonth : endPattern)} – ${endText}`;
}

/** "08:12" for today, otherwise "5 Mar, 08:12", in the phone's time zone. */
export function formatTimestamp(timestamp: string | number): string {
  return format(timestamp, isToday(timestamp) ? 'HH:mm' : 'd MMM, HH:mm', {
    locale: getDateLocale(),
  });
}

export function formatRelativeTime(timestamp: string): string {
  if (differenceInMinutes(Date.now(), timestamp) < 1) return i18n.t('common.justNow');
  return formatDistanceToNowStrict(timestamp, { addSuffix: true, locale: getDateLocale() });
}
