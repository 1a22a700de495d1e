import { useQuery } from '@tanstack/react-query';

import { listMyShoots } from '@/lib/api/generated/shoots';
import { fetchAllPages } from '@/lib/api/pagination';
import { getEarliestSyncedDate } from '@/lib/offline/offline-documents';
import { queryKeys } from '@/lib/query/query-keys';

async function fetchSyncedShootIds(): Promise<string[]> {
  const shoots = await fetchAllPages((params) =>
    listMyShoots({ ...params, min_end_date: getEarliestSyncedDate() }),
  );
  return shoots.filter(({ status }) => status !== 'archived').map(({ id }) => id);
}

/** The user's current and upcoming shoots. */
export function useSyncedShootIds(): string[] {
  const queryKey = [...queryKeys.myShoots, 'synced'];
  return useQuery({ queryKey, queryFn: fetchSyncedShootIds }).data ?? [];
}
