import {
  type InvalidateOptions,
  MutationCache,
  QueryCache,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { convertToApiError } from '@/lib/api/api-error';
import { showErrorToast } from '@/lib/feedback/toast-store';

// Below the 24.8 days at which setTimeout overflows.
const CACHE_LIFETIME_MS = 21 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failure shows at once with Retry; automatic retries would multiply the 10 s timeout.
      queries: { staleTime: 15_000, gcTime: CACHE_LIFETIME_MS, retry: false },
      // The default mode would queue an offline write silently instead of refusing it.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (convertToApiError(error).isGone) query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({
      onError: (error, variables, _result, mutation) =>
        // A failed retry reaches this handler again, so its rejection needs no other handling.
        showErrorToast(error, () => void mutation.execute(variables).catch(() => undefined)),
    }),
  });
}

async function invalidateKey(
  queryClient: QueryClient,
  queryKey: QueryKey,
  options: InvalidateOptions,
): Promise<void> {
  // A fetch that is not restarted, as a first load never is, can predate the change.
  const uncancelledQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter((query) => options.cancelRefetch === false || query.state.data === undefined);
  await queryClient.invalidateQueries({ queryKey }, options);
  await queryClient.invalidateQueries(
    { predicate: (query) => uncancelledQueries.includes(query) && query.state.data !== undefined },
    options,
  );
}

/** Marks the queries under `keys` stale, and resolves when those on screen have refetched. */
export async function invalidateKeys(
  queryClient: QueryClient,
  keys: QueryKey[],
  options: InvalidateOptions = {},
): Promise<void> {
  await Promise.all(keys.map((queryKey) => invalidateKey(queryClient, queryKey, options)));
}
