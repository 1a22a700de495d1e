import type { ReactNode } from 'react';

import { ShootSkeleton } from '@/components/shoots/shoot-skeleton';
import { QueryScrollView } from '@/components/ui/query-scroll-view';
import { useCombinedRefetch } from '@/hooks/query/use-combined-refetch';
import { useShoot } from '@/hooks/shoots/use-shoots';
import { buildShootKey, queryKeys } from '@/lib/query/query-keys';

/** Content drawn from several queries of one shoot. A pull refreshes all of them. */
export function ShootScrollView({ shootId, children }: { shootId: string; children: ReactNode }) {
  const query = useCombinedRefetch(useShoot(shootId), [buildShootKey(shootId), queryKeys.myCalls]);
  return (
    <QueryScrollView query={query} skeleton={<ShootSkeleton />}>
      {() => children}
    </QueryScrollView>
  );
}
