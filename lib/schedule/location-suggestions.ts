import type { ScheduleEntryDetail } from '@/lib/api/generated/api.schemas';
import { matchesSearch } from '@/lib/format/text';

const MAX_SUGGESTION_COUNT = 6;

/** The locations of `entries` that complete `text`, the most used first. */
export function suggestLocations(entries: ScheduleEntryDetail[], text: string): string[] {
  const entryCounts = new Map<string, number>();
  for (const { location } of entries) {
    if (location) entryCounts.set(location, (entryCounts.get(location) ?? 0) + 1);
  }
  return [...entryCounts]
    .filter(([location]) => location !== text && matchesSearch(location, text))
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([location]) => location);
}
