import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/query/use-is-online';
import { hasActiveFilter } from '@/lib/query/search-filters';

// Each search text is a cache entry, which the default lifetime would keep for weeks.
const FILTERED_CACHE_LIFETIME_MS = 12 * 60 * 60_000;

interface SearchQueryOptions {
  placeholderData: typeof keepPreviousData | undefined;
  subscribed: boolean;
  gcTime?: number;
}

/** The query options of a tab's search. */
export function useSearchQueryOptions(filters: object): SearchQueryOptions {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return {
    // Offline, the previous results would stay indefinitely under filters that they do not match.
    placeholderData: isOnline ? keepPreviousData : undefined,
    // A hidden tab stays mounted. Its query stops polling, and refetches on return if stale.
    subscribed: isFocused,
    ...(hasActiveFilter(filters) && { gcTime: FILTERED_CACHE_LIFETIME_MS }),
  };
}
