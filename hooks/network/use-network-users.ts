import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { NetworkFilters } from '@/hooks/network/use-network-filters';
import { useSearchQueryOptions } from '@/hooks/query/use-search-query-options';
import type { NetworkScope, NetworkUser } from '@/lib/api/generated/api.schemas';
import { listFollowees, listFollowers, searchUsers } from '@/lib/api/generated/network';
import { cursorPagination, flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/query/query-keys';

const LIST_REQUESTS = { followers: listFollowers, following: listFollowees };

export function useUserSearch(
  filters: NetworkFilters,
  scope: NetworkScope,
): UseInfiniteQueryResult<NetworkUser[]> {
  return useInfiniteQuery({
    queryKey: [...queryKeys.network, 'search', filters, scope],
    queryFn: ({ pageParam }) => searchUsers({ ...filters, scope, cursor: pageParam }),
    ...cursorPagination,
    select: flattenPages,
    ...useSearchQueryOptions(filters),
  });
}

export function useFollowList(
  userId: string,
  relation: keyof typeof LIST_REQUESTS,
): UseInfiniteQueryResult<NetworkUser[]> {
  return useInfiniteQuery({
    queryKey: [...queryKeys.network, relation, userId],
    queryFn: ({ pageParam }) => LIST_REQUESTS[relation](userId, { cursor: pageParam }),
    ...cursorPagination,
    select: flattenPages,
  });
}
