import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { NetworkUser, SearchUsersParams } from '@/lib/api/generated/api.schemas';
import { listFollowees, listFollowers, searchUsers } from '@/lib/api/generated/network';
import { cursorPagination, flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/query/query-keys';

const LIST_REQUESTS = { followers: listFollowers, following: listFollowees };

export function useUserSearch(params: SearchUsersParams): UseInfiniteQueryResult<NetworkUser[]> {
  return useInfiniteQuery({
    queryKey: [...queryKeys.network, 'search', params],
    queryFn: ({ pageParam }) => searchUsers({ ...params, cursor: pageParam }),
    ...cursorPagination,
    select: flattenPages,
    // The tab stays mounted. Stale results refetch on return to it, not in the background.
    subscribed: useIsFocused(),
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
