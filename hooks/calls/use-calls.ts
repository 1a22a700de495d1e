import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CallDay, CallRoster, OwnCall } from '@/lib/api/generated/api.schemas';
import { getCallRoster, listCallDays, listUpcomingCalls } from '@/lib/api/generated/calls';
import { fetchAllPages } from '@/lib/api/pagination';
import { buildShootKey, queryKeys } from '@/lib/query/query-keys';

export const UPCOMING_CALLS_KEY = [...queryKeys.myCalls, 'upcoming'];

export function buildCallDaysKey(shootId: string): QueryKey {
  return [...buildShootKey(shootId, 'calls'), 'days'];
}

export function useUpcomingCalls(): UseQueryResult<OwnCall[]> {
  return useQuery({
    queryKey: UPCOMING_CALLS_KEY,
    queryFn: () => fetchAllPages(listUpcomingCalls),
  });
}

export function useCallDays(shootId: string): UseQueryResult<CallDay[]> {
  return useQuery({
    queryKey: buildCallDaysKey(shootId),
    queryFn: () => fetchAllPages((params) => listCallDays(shootId, params)),
  });
}

export function useCallRoster(shootId: string, date: string): UseQueryResult<CallRoster> {
  return useQuery({
    queryKey: [...buildShootKey(shootId, 'calls'), 'roster', date],
    queryFn: () => getCallRoster(shootId, date),
  });
}
