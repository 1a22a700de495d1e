import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ShootDocument } from '@/lib/api/generated/api.schemas';
import { listDocuments } from '@/lib/api/generated/documents';
import { fetchAllPages } from '@/lib/api/pagination';
import { buildShootKey } from '@/lib/query/query-keys';

/** Every document of the shoot, newest first. */
export function useDocuments(shootId: string): UseQueryResult<ShootDocument[]> {
  return useQuery({
    queryKey: buildShootKey(shootId, 'documents'),
    queryFn: () => fetchAllPages((params) => listDocuments(shootId, params)),
  });
}
