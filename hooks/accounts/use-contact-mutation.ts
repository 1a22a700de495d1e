import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { showSuccessToast } from '@/lib/feedback/toast-store';
import { invalidateKeys } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';

/** A mutation of the email or phone. It settles once the own profile shows the change. */
export function useContactMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
  successMessage: string,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async () => {
      // Crew cards show contact details.
      void invalidateKeys(queryClient, [queryKeys.shoot]);
      await invalidateKeys(queryClient, [queryKeys.ownProfile]);
      showSuccessToast(successMessage);
    },
  });
}
