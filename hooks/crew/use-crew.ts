import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CrewMember } from '@/lib/api/generated/api.schemas';
import { listMembers } from '@/lib/api/generated/crew';
import { fetchAllPages } from '@/lib/api/pagination';
import { buildShootKey } from '@/lib/query/query-keys';

/** Every member of the shoot, in call sheet order. */
export function useCrew(shootId: string): UseQueryResult<CrewMember[]> {
  return useQuery({
    queryKey: buildShootKey(shootId, 'crew'),
    queryFn: () => fetchAllPages((params) => listMembers(shootId, params)),
  });
}
