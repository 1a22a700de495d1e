import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/query/use-is-online';
import type { InviteLink } from '@/lib/api/generated/api.schemas';
import { createInviteLink, getInviteLink, revokeInvite } from '@/lib/api/generated/invites';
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
  const cacheInviteLink = useCacheInviteLink(link.shoot_id);
  return useMutation({
    mutationFn: () => revokeInvite(link.token),
    onSuccess: () => {
      // No toast, which would cover the button that creates the next link.
      void notificationAsync(NotificationFeedbackType.Success);
      return cacheInviteLink(null);
    },
  });
}
