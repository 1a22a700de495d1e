import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ShootSkeleton } from '@/components/shoots/shoot-skeleton';
import { QueryScrollView } from '@/components/ui/query-scroll-view';
import { useShoot } from '@/hooks/shoots/use-shoots';
import { invalidateKeys } from '@/lib/query/query-client';
import { buildShootKey } from '@/lib/query/query-keys';

/** Content drawn from several queries of one shoot. A pull refreshes all of them. */
export function ShootScrollView({ shootId, children }: { shootId: string; children: ReactNode }) {
  const queryClient = useQueryClient();
  const query = useShoot(shootId);
  const refetch = () => invalidateKeys(queryClient, [buildShootKey(shootId)]);
  return (
    <QueryScrollView query={{ ...query, refetch }} skeleton={<ShootSkeleton />}>
      {() => children}
    </QueryScrollView>
  );
}
