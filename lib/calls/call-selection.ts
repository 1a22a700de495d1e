import type { CallDay, OwnCall } from '@/lib/api/generated/api.schemas';

// These run on the phone, so that a cached list stays right after days without a signal.

export function hasPassed(timestamp: string, now: number): boolean {
  return Date.parse(timestamp) <= now;
}

/** A call that has started stays selected until it expires or the following one is nearer. */
export function selectNextCall(calls: OwnCall[], now: number): OwnCall | undefined {
  const getDistance = (call: OwnCall) => Math.abs(Date.parse(call.starts_at) - now);
  return calls
    .filter((call) => !hasPassed(call.expires_at, now))
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** The first of `days`, which are sorted by date, that has an unexpired call. */
export function selectNextDay(days: CallDay[], now: number): CallDay | undefined {
  return days.find((day) => day.expires_at !== null && !hasPassed(day.expires_at, now));
}

export function hasUnsentCalls(day: CallDay, now: number): boolean {
  return Boolean(day.progress?.unsent_count) && !hasPassed(day.ends_at, now);
}

export function countRemindableMembers(day: CallDay, now: number): number {
  return day.progress && !hasPassed(day.ends_at, now) ? day.progress.remindable_count : 0;
}
