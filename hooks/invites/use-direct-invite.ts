import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { InvitableShoot } from '@/lib/api/generated/api.schemas';
import { listInvitableShoots, sendDirectInvite } from '@/lib/api/generated/invites';
import { fetchAllPages } from '@/lib/api/pagination';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { invalidateKeys } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';

function buildInvitableShootsKey(inviteeId: string): QueryKey {
  return [...queryKeys.invites, 'invitable-shoots', inviteeId];
}

/** The signed-in user's own active shoots, each with the status of `inviteeId` on it. */
export function useInvitableShoots(inviteeId: string): UseQueryResult<InvitableShoot[]> {
  return useQuery({
    queryKey: buildInvitableShootsKey(inviteeId),
    queryFn: () => fetchAllPages((params) => listInvitableShoots(inviteeId, params)),
    staleTime: 0,
  });
}

export function useSendDirectInvite(
  inviteeId: string,
  shootId: string,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sendDirectInvite(inviteeId, { shoot_id: shootId }),
    onSuccess: () => {
      showSuccessToast(t('invites.direct.done'));
      return invalidateKeys(queryClient, [buildInvitableShootsKey(inviteeId)]);
    },
  });
}
