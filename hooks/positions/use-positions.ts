import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ShootPosition } from '@/lib/api/generated/api.schemas';
import { listPositions } from '@/lib/api/generated/positions';
import { fetchAllPages } from '@/lib/api/pagination';
import { buildShootKey } from '@/lib/query/query-keys';

export function usePositions(shootId: string): UseQueryResult<ShootPosition[]> {
  return useQuery({
    queryKey: buildShootKey(shootId, 'positions'),
    queryFn: () => fetchAllPages((params) => listPositions(shootId, params)),
  });
}
