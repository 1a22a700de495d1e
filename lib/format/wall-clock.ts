import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

// The API's dates and times are wall-clock values at the shoot, never converted between zones.
const WIRE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A day without a clock change, so that every time of day exists in the phone's zone.
// The year is the current one, so that Hermes and the native pickers apply the same UTC offset.
const REFERENCE_DATE = new Date(new Date().getFullYear(), 0, 10);

export type WallClockMode = keyof typeof WIRE_FORMATS;

export function parseWallClock(value: string, mode: WallClockMode): Date {
  return parse(value, WIRE_FORMATS[mode], REFERENCE_DATE);
}

export function serializeWallClock(value: Date, mode: WallClockMode): string {
  return format(value, WIRE_FORMATS[mode]);
}

/** Today's date as yyyy-MM-dd in `timeZone`, or in the phone's zone. */
export function getToday(timeZone?: string): string {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  try {
    return new Date().toLocaleDateString('en-GB', options).split('/').reverse().join('-');
  } catch {
    // Hermes throws for a zone that this phone lacks, such as Europe/Kyiv on an older system.
    return serializeWallClock(new Date(), 'date');
  }
}
