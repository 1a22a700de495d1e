import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MatchPreferences } from '@/lib/api/generated/api.schemas';
import { getMatchPrefs, saveMatchPrefs } from '@/lib/api/generated/matching';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { invalidateKeys } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';

const MATCH_PREFS_KEY = [...queryKeys.settings, 'match-prefs'];

export function useMatchPrefs(): UseQueryResult<MatchPreferences> {
  return useQuery({ queryKey: MATCH_PREFS_KEY, queryFn: () => getMatchPrefs() });
}

export function useSaveMatchPrefs(): UseMutationResult<MatchPreferences, Error, MatchPreferences> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (prefs) => saveMatchPrefs(prefs),
    onSuccess: (prefs) => {
      queryClient.setQueryData(MATCH_PREFS_KEY, prefs);
      void invalidateKeys(queryClient, [queryKeys.listings]);
      showSuccessToast(t('matching.saved'));
    },
  });
}
