import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { ShootDocument } from '@/lib/api/generated/api.schemas';
import { listDocuments } from '@/lib/api/generated/documents';
import { fetchAllPages } from '@/lib/api/pagination';
import { buildShootKey } from '@/lib/query/query-keys';

type DocumentsUpdater = (documents: ShootDocument[]) => ShootDocument[];

/** Every document of the shoot, newest first. */
export function useDocuments(shootId: string): UseQueryResult<ShootDocument[]> {
  return useQuery({
    queryKey: buildShootKey(shootId, 'documents'),
    queryFn: () => fetchAllPages((params) => listDocuments(shootId, params)),
  });
}

/** Shows a write at once, then refetches, because it can change which call sheet is current. */
export function useUpdateDocuments(shootId: string): (updater: DocumentsUpdater) => void {
  const queryClient = useQueryClient();
  const queryKey = buildShootKey(shootId, 'documents');
  return (updater) => {
    queryClient.setQueryData<ShootDocument[]>(queryKey, (cached) => cached && updater(cached));
    void queryClient.invalidateQueries({ queryKey });
  };
}
