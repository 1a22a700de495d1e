import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { invalidateKeys } from '@/lib/query/query-client';
import { buildShootKey, queryKeys } from '@/lib/query/query-keys';

/** A mutation that returns the changed shoot, and refreshes everything that shows it. */
export function useShootMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<ShootDetail>,
  successMessage: string,
): UseMutationResult<ShootDetail, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (shoot) => {
      queryClient.setQueryData(buildShootKey(shoot.id, 'detail'), shoot);
      const { myCalls, myShoots, network, ownProfile, profiles } = queryKeys;
      void invalidateKeys(queryClient, [
        buildShootKey(shoot.id),
        myCalls,
        myShoots,
        network,
        ownProfile,
        profiles,
      ]);
      showSuccessToast(successMessage);
    },
  });
}
