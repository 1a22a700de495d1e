import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ScheduleEntryDetail } from '@/lib/api/generated/api.schemas';
import { listScheduleEntries } from '@/lib/api/generated/schedule';
import { fetchAllPages } from '@/lib/api/pagination';
import { buildShootKey } from '@/lib/query/query-keys';

/** Every entry of a shoot, in schedule order. */
export function useSchedule(shootId: string): UseQueryResult<ScheduleEntryDetail[]> {
  return useQuery({
    queryKey: buildShootKey(shootId, 'schedule'),
    queryFn: () => fetchAllPages((params) => listScheduleEntries(shootId, params)),
  });
}
