import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { MyShoot, ShootDetail } from '@/lib/api/generated/api.schemas';
import { getShoot, listMyShoots } from '@/lib/api/generated/shoots';
import { cursorPagination, flattenPages } from '@/lib/api/pagination';
import { buildShootKey, queryKeys } from '@/lib/query/query-keys';

export function useMyShoots(): UseInfiniteQueryResult<MyShoot[]> {
  return useInfiniteQuery({
    queryKey: [...queryKeys.myShoots, 'all'],
    queryFn: ({ pageParam }) => listMyShoots({ cursor: pageParam }),
    ...cursorPagination,
    select: flattenPages,
  });
}

export function useShoot(shootId: string): UseQueryResult<ShootDetail> {
  return useQuery({ queryKey: buildShootKey(shootId, 'detail'), queryFn: () => getShoot(shootId) });
}
