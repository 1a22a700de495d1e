import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useCurrentTime } from '@/hooks/calls/use-current-time';
import type { CallDay, CallRoster, OwnCall } from '@/lib/api/generated/api.schemas';
import { getCallRoster, listCallDays, listUpcomingCalls } from '@/lib/api/generated/calls';
import { fetchAllPages } from '@/lib/api/pagination';
import { selectNextDay } from '@/lib/calls/call-selection';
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

/** The shoot's current or next day with a call. Undefined while loading, or if there is none. */
export function useNextCallDay(shootId: string): CallDay | undefined {
  const { data: days = [] } = useCallDays(shootId);
  return selectNextDay(days, useCurrentTime());
}

export function useCallRoster(shootId: string, date: string): UseQueryResult<CallRoster> {
  return useQuery({
    queryKey: [...buildShootKey(shootId, 'calls'), 'roster', date],
    queryFn: () => getCallRoster(shootId, date),
  });
}
