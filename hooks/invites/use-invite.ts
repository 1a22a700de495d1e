import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { InviteAcceptance, InvitePreview, ShootDetail } from '@/lib/api/generated/api.schemas';
import { getInvite, joinShoot } from '@/lib/api/generated/invites';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { invalidateKeys } from '@/lib/query/query-client';
import { buildShootKey, queryKeys } from '@/lib/query/query-keys';

const { invites, myCalls, myShoots, ownProfile } = queryKeys;

// `token` comes from a link that anyone can write, so both requests encode it as one path segment.

export function useInvite(token: string): UseQueryResult<InvitePreview> {
  return useQuery({
    queryKey: [...invites, token],
    queryFn: () => getInvite(encodeURIComponent(token)),
    // No event tells a non-member about a revocation, so a preview is never reused.
    gcTime: 0,
    staleTime: 0,
  });
}

export function useJoinShoot(
  token: string,
): UseMutationResult<ShootDetail, Error, InviteAcceptance> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (acceptance) => joinShoot(encodeURIComponent(token), acceptance),
    onSuccess: (shoot) => {
      queryClient.setQueryData(buildShootKey(shoot.id, 'detail'), shoot);
      void invalidateKeys(queryClient, [buildShootKey(shoot.id), myCalls, myShoots, ownProfile]);
      showSuccessToast(t('invites.accept.done', { title: shoot.title }));
    },
    // The invite may have been revoked, or an attempt whose response was lost may have succeeded.
    onError: () => void invalidateKeys(queryClient, [invites]),
  });
}
