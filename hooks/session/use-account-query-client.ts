import { persistQueryClient } from '@tanstack/query-persist-client-core';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createQueryClient } from '@/lib/query/query-client';
import { createQueryPersister } from '@/lib/query/query-persister';
import { deleteOtherAccountsStorage } from '@/lib/session/account-storage';

/** The query cache of one account, or null while it is being restored from storage. */
export function useAccountQueryClient(accountId: string | null): QueryClient | null {
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(accountId === null);

  useEffect(() => {
    void deleteOtherAccountsStorage(accountId);
    if (accountId === null) return;
    const [unsubscribe, restoration] = persistQueryClient({
      queryClient,
      persister: createQueryPersister(accountId),
      // The default would drop loaded content after one failed refetch.
      dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    });
    // After a failed restoration the app starts with an empty cache.
    void Promise.allSettled([restoration]).then(() => setIsRestored(true));
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [accountId, queryClient]);

  return isRestored ? queryClient : null;
}
