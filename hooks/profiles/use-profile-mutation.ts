import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { showSuccessToast } from '@/lib/feedback/toast-store';
import { invalidateKeys } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';

/** A change to the user's own profile. It stays pending until the profile shows the change. */
export function useProfileMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
  successMessage: string,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async () => {
      // Follow lists show the user's name and photo, and crew lists also their contact details.
      void invalidateKeys(queryClient, [queryKeys.network, queryKeys.shoot]);
      await invalidateKeys(queryClient, [queryKeys.ownProfile]);
      showSuccessToast(successMessage);
    },
  });
}
