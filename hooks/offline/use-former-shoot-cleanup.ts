import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMyShoots } from '@/hooks/shoots/use-shoots';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { buildShootKey, queryKeys } from '@/lib/query/query-keys';

/** Drops the cached data of shoots whose membership ended while the socket was closed. */
export function useFormerShootCleanup(): void {
  const queryClient = useQueryClient();
  const { data: shoots, dataUpdatedAt, hasNextPage } = useMyShoots();

  useEffect(() => {
    if (!shoots || hasNextPage) return;
    const cachedQueries = queryClient.getQueryCache().findAll({ queryKey: queryKeys.shoot });
    for (const shootId of new Set(cachedQueries.map(({ queryKey }) => String(queryKey[1])))) {
      const detail = queryClient.getQueryState<ShootDetail>(buildShootKey(shootId, 'detail'));
      // A detail that is newer than the list can belong to a shoot that the user has just joined.
      if (!detail?.data || detail.dataUpdatedAt >= dataUpdatedAt) continue;
      if (detail.data.viewer_role !== 'visitor' && !shoots.some(({ id }) => id === shootId)) {
        queryClient.removeQueries({ queryKey: buildShootKey(shootId), type: 'inactive' });
      }
    }
  }, [queryClient, shoots, dataUpdatedAt, hasNextPage]);
}
