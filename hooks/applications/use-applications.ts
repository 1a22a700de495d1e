import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query';

import type {
  MyApplication,
  ReceivedApplication,
  ShootPosition,
} from '@/lib/api/generated/api.schemas';
import {
  countMyPendingApplications,
  listMyApplications,
  listReceivedApplications,
} from '@/lib/api/generated/applications';
import { cursorPagination, flattenPages } from '@/lib/api/pagination';
import { buildShootKey, queryKeys } from '@/lib/query/query-keys';

export function useMyApplications(): UseInfiniteQueryResult<MyApplication[]> {
  return useInfiniteQuery({
    queryKey: [...queryKeys.myApplications, 'all'],
    queryFn: ({ pageParam }) => listMyApplications({ cursor: pageParam }),
    ...cursorPagination,
    select: flattenPages,
  });
}

/** Zero until it has loaded. */
export function usePendingApplicationCount(): number {
  const { data } = useQuery({
    queryKey: [...queryKeys.myApplications, 'pending-count'],
    queryFn: () => countMyPendingApplications(),
  });
  return data?.pending_count ?? 0;
}

export function useReceivedApplications(
  position: ShootPosition,
): UseInfiniteQueryResult<ReceivedApplication[]> {
  return useInfiniteQuery({
    queryKey: [...buildShootKey(position.shoot_id, 'applicants'), position.id],
    queryFn: ({ pageParam }) => listReceivedApplications(position.id, { cursor: pageParam }),
    ...cursorPagination,
    select: flattenPages,
  });
}
