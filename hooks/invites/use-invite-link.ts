import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/query/use-is-online';
import type { InviteLink } from '@/lib/api/generated/api.schemas';
import { createInviteLink, getInviteLink, revokeInvite } from '@/lib/api/generated/invites';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { buildShootKey } from '@/lib/query/query-keys';

interface InviteLinkState {
  /** Its data is null if the shoot has no active link. */
  query: UseQueryResult<InviteLink | null>;
  createLink: () => void;
  isCreating: boolean;
}

function useCacheInviteLink(shootId: string): (link: InviteLink | null) => Promise<void> {
  const queryClient = useQueryClient();
  return async (link) => {
    const queryKey = buildShootKey(shootId, 'invite');
    // A read that started before the write would overwrite its result.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, link);
  };
}

/** The shoot's active link. It is created once on mount if there is none, and later on request. */
export function useInviteLink(shootId: string): InviteLinkState {
  const query = useQuery({
    queryKey: buildShootKey(shootId, 'invite'),
    queryFn: () => getInviteLink(shootId),
  });
  const { mutate, isIdle, isPending } = useMutation({
    mutationFn: () => createInviteLink({ shoot_id: shootId }),
    onSuccess: useCacheInviteLink(shootId),
  });
  const shouldCreate = useIsOnline() && isIdle;
  useEffect(() => {
    if (shouldCreate) mutate();
  }, [mutate, shouldCreate]);
  return { query, createLink: mutate, isCreating: shouldCreate || isPending };
}

export function useRevokeInviteLink(link: InviteLink): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const cacheInviteLink = useCacheInviteLink(link.shoot_id);
  return useMutation({
    mutationFn: () => revokeInvite(link.token),
    onSuccess: () => {
      showSuccessToast(t('invites.revoke.done'));
      return cacheInviteLink(null);
    },
  });
}
