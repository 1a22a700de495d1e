import { isThisYear, parseISO } from 'date-fns';

import { formatDate } from '@/lib/format/dates';

/** "Wednesday 10 March", with the year only if it is not the current one. */
export function formatDayLabel(date: string): string {
  return formatDate(date, isThisYear(parseISO(date)) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}
