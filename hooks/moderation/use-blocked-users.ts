import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { UserSummary } from '@/lib/api/generated/api.schemas';
import { listBlockedUsers } from '@/lib/api/generated/moderation';
import { cursorPagination, flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/query/query-keys';

export function useBlockedUsers(): UseInfiniteQueryResult<UserSummary[]> {
  return useInfiniteQuery({
    queryKey: [...queryKeys.settings, 'blocked-users'],
    queryFn: ({ pageParam }) => listBlockedUsers({ cursor: pageParam }),
    ...cursorPagination,
    select: flattenPages,
  });
}
