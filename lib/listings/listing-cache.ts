import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { ListingSummary, PageListingSummary } from '@/lib/api/generated/api.schemas';
import { flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/query/query-keys';

export const LISTING_SEARCH_KEY = [...queryKeys.listings, 'search'];

export function buildListingKey(positionId: string): QueryKey {
  return [...queryKeys.listings, 'detail', positionId];
}

/** Returns the most recently fetched card of `positionId`, if a cached list holds one. */
export function findCachedSummary(
  queryClient: QueryClient,
  positionId: string,
): { data: ListingSummary; dataUpdatedAt: number } | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: LISTING_SEARCH_KEY, predicate: ({ state }) => state.data !== undefined })
    .flatMap(({ state }) =>
      flattenPages(state.data as InfiniteData<PageListingSummary>)
        .filter(({ id }) => id === positionId)
        .map((data) => ({ data, dataUpdatedAt: state.dataUpdatedAt })),
    )
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0];
}
