import { type QueryKey, useQueryClient } from '@tanstack/react-query';

import { invalidateKeys } from '@/lib/query/query-client';

/** Returns `query` with a `refetch` that reloads all of `keys`, for a screen of several queries. */
export function useCombinedRefetch<Query>(
  query: Query,
  keys: QueryKey[],
): Omit<Query, 'refetch'> & { refetch: () => Promise<void> } {
  const queryClient = useQueryClient();
  return { ...query, refetch: () => invalidateKeys(queryClient, keys) };
}
