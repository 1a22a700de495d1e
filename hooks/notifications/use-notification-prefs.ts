import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { NotificationPreferences } from '@/lib/api/generated/api.schemas';
import { getNotificationPrefs, saveNotificationPrefs } from '@/lib/api/generated/notifications';
import { queryKeys } from '@/lib/query/query-keys';

const prefsQuery = queryOptions({
  queryKey: [...queryKeys.settings, 'notification-prefs'],
  queryFn: () => getNotificationPrefs(),
});

export function useNotificationPrefs(): UseQueryResult<NotificationPreferences> {
  return useQuery(prefsQuery);
}

/** Moves the switch at once, and moves it back if the request fails. */
export function useSaveNotificationPrefs(): UseMutationResult<
  NotificationPreferences,
  Error,
  NotificationPreferences
> {
  const queryClient = useQueryClient();
  const { queryKey } = prefsQuery;
  return useMutation({
    // A shared scope sends rapid changes in order.
    scope: { id: 'notification-prefs' },
    mutationFn: (prefs) => saveNotificationPrefs(prefs),
    onMutate: async (prefs) => {
      await queryClient.cancelQueries({ queryKey });
      const previousPrefs = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, prefs);
      return previousPrefs;
    },
    onError: (_error, _prefs, previousPrefs) => {
      queryClient.setQueryData(queryKey, previousPrefs);
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}
