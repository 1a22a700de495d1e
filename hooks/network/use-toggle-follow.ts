import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';

import type { Profile } from '@/lib/api/generated/api.schemas';
import { followUser, unfollowUser } from '@/lib/api/generated/follows';
import { setCachedFollow } from '@/lib/network/follow-cache';
import { buildProfileKey } from '@/lib/profiles/profile-key';
import { invalidateKeys } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';

type FollowTarget = Pick<Profile, 'id' | 'is_followed'>;

const MUTATION_KEY = ['follow'];

/** Returns a function that follows or unfollows `user` optimistically, and rolls back on failure. */
export function useToggleFollow(): (user: FollowTarget) => void {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // One scope sends the requests of quick successive taps in order.
    scope: { id: 'follow' },
    mutationFn: (user: FollowTarget) =>
      user.is_followed ? unfollowUser(user.id) : followUser(user.id),
    onMutate: async (user) => {
      // An offline request is refused, and a cache write would advance the "Last synced" time.
      if (!onlineManager.isOnline()) return { isCacheUpdated: false };
      void selectionAsync();
      await queryClient.cancelQueries({ queryKey: buildProfileKey(user.id) });
      await queryClient.cancelQueries({ queryKey: queryKeys.network });
      setCachedFollow(queryClient, user.id, !user.is_followed);
      return { isCacheUpdated: true };
    },
    onError: (_error, user, result) => {
      if (result?.isCacheUpdated) setCachedFollow(queryClient, user.id, user.is_followed);
    },
    onSettled: (_data, _error, user) => {
      // A refetch would overwrite the optimistic state of a tap that is still queued.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 1) return;
      void invalidateKeys(queryClient, [
        buildProfileKey(user.id),
        queryKeys.ownProfile,
        queryKeys.network,
      ]);
    },
  });
  return mutate;
}
