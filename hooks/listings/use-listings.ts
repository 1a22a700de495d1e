import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSearchQueryOptions } from '@/hooks/query/use-search-query-options';
import type { ListingSort, ListingSummary } from '@/lib/api/generated/api.schemas';
import { getListing, searchListings } from '@/lib/api/generated/listings';
import { cursorPagination, flattenPages } from '@/lib/api/pagination';
import type { ListingFilters } from '@/lib/listings/filter-store';
import type { Listing } from '@/lib/listings/listing';
import {
  buildListingKey,
  findCachedSummary,
  LISTING_SEARCH_KEY,
} from '@/lib/listings/listing-cache';

const REFETCH_INTERVAL_MS = 60_000;
// A refetch reloads every loaded page in sequence, so the pages after the first are large.
const NEXT_PAGE_SIZE = 100;

type ListingQuery = Pick<
  UseQueryResult<Listing>,
  'data' | 'dataUpdatedAt' | 'error' | 'isFetching' | 'refetch'
>;

export function useListings(
  filters: ListingFilters,
  sort: ListingSort,
): UseInfiniteQueryResult<ListingSummary[]> {
  return useInfiniteQuery({
    queryKey: [...LISTING_SEARCH_KEY, filters, sort],
    queryFn: ({ pageParam }) =>
      searchListings({
        ...filters,
        sort,
        cursor: pageParam,
        limit: pageParam ? NEXT_PAGE_SIZE : undefined,
      }),
    ...cursorPagination,
    select: flattenPages,
    ...useSearchQueryOptions(filters),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Until the detail loads, its data is the listing's cached card, which also opens it offline. */
export function useListing(positionId: string): ListingQuery {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: buildListingKey(positionId),
    queryFn: () => getListing(positionId),
    subscribed: isFocused,
    staleTime: 0,
  });
  return query.isPending ? { ...query, ...findCachedSummary(queryClient, positionId) } : query;
}
