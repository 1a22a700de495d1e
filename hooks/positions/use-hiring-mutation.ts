import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { showSuccessToast } from '@/lib/feedback/toast-store';
import { invalidateKeys } from '@/lib/query/query-client';
import { buildShootKey, queryKeys } from '@/lib/query/query-keys';

/** A change to a position or application. It stays pending until the screen shows its result. */
export function useHiringMutation<Variables>(
  shootId: string,
  mutationFn: (variables: Variables) => Promise<unknown>,
  successMessage: string,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      showSuccessToast(successMessage);
      void invalidateKeys(queryClient, [queryKeys.listings]);
      return invalidateKeys(queryClient, [buildShootKey(shootId), queryKeys.myApplications]);
    },
  });
}
