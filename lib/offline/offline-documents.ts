import { subDays } from 'date-fns/subDays';

import type { ShootDocument } from '@/lib/api/generated/api.schemas';
import { getDocumentSection } from '@/lib/documents/document-list';
import { serializeWallClock } from '@/lib/format/wall-clock';

const MAX_BYTES_PER_SHOOT = 100 * 1024 ** 2;
const MAX_DOCUMENTS_PER_SHOOT = 60;

/** Yesterday: a night shoot runs past midnight, and the phone can be a day ahead of the shoot. */
export function getEarliestSyncedDate(): string {
  return serializeWallClock(subDays(Date.now(), 1), 'date');
}

/** The current call sheets and schedules that fit a shoot's quota, in download order. */
export function selectOfflineDocuments(
  documents: ShootDocument[],
  earliestDate: string,
): ShootDocument[] {
  const candidates = documents
    .filter((candidate) => getDocumentSection(candidate) === 'production')
    .sort((first, second) => (first.shoot_date ?? '').localeCompare(second.shoot_date ?? ''));
  const upcoming = candidates.filter(({ shoot_date }) => shoot_date && shoot_date >= earliestDate);
  const undated = candidates.filter(({ shoot_date }) => !shoot_date);
  const past = candidates.filter(({ shoot_date }) => shoot_date && shoot_date < earliestDate);

  const selection: ShootDocument[] = [];
  let remainingBytes = MAX_BYTES_PER_SHOOT;
  for (const candidate of [...upcoming, ...undated, ...past.reverse()]) {
    if (candidate.size_bytes > remainingBytes) continue;
    selection.push(candidate);
    remainingBytes -= candidate.size_bytes;
  }
  return selection.slice(0, MAX_DOCUMENTS_PER_SHOOT);
}
