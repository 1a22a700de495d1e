import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { convertToApiError } from '@/lib/api/api-error';
import type { ScheduleDayCopy, ScheduleEntryUpdate } from '@/lib/api/generated/api.schemas';
import {
  copyScheduleDay,
  createScheduleEntry,
  deleteScheduleEntry,
  updateScheduleEntry,
} from '@/lib/api/generated/schedule';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { invalidateKeys } from '@/lib/query/query-client';
import { buildShootKey, queryKeys } from '@/lib/query/query-keys';

type ScheduleMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

/** Settles once the schedule and the calls derived from it have been refetched. */
function useScheduleMutation<Variables>(
  shootId: string,
  mutationFn: (variables: Variables) => Promise<unknown>,
  successMessage: string,
): ScheduleMutation<Variables> {
  const queryClient = useQueryClient();
  const refetchSchedule = () =>
    invalidateKeys(queryClient, [
      buildShootKey(shootId, 'schedule'),
      buildShootKey(shootId, 'calls'),
      queryKeys.myCalls,
    ]);
  return useMutation({
    mutationFn,
    onSuccess: async () => {
      // The change can outdate a saved call sheet.
      void invalidateKeys(queryClient, [buildShootKey(shootId, 'documents')]);
      await refetchSchedule();
      showSuccessToast(successMessage);
    },
    onError: async (error) => {
      const { isGone, status } = convertToApiError(error);
      const isCacheOutdated = isGone || status === 409;
      if (isCacheOutdated) await refetchSchedule();
    },
  });
}

export function useSaveEntry(
  shootId: string,
  entryId: string,
  isStored: boolean,
): ScheduleMutation<Required<ScheduleEntryUpdate>> {
  const { t } = useTranslation();
  return useScheduleMutation(
    shootId,
    ({ version, ...values }) =>
      isStored
        ? updateScheduleEntry(entryId, { ...values, version })
        : createScheduleEntry({ ...values, id: entryId, shoot_id: shootId }),
    t('schedule.editor.saved'),
  );
}

export function useDeleteEntry(shootId: string): ScheduleMutation<string> {
  const { t } = useTranslation();
  return useScheduleMutation(
    shootId,
    (entryId) => deleteScheduleEntry(entryId),
    t('schedule.delete.done'),
  );
}

export function useCopyDay(shootId: string): ScheduleMutation<ScheduleDayCopy> {
  const { t } = useTranslation();
  return useScheduleMutation(
    shootId,
    (values) => copyScheduleDay(shootId, values),
    t('schedule.copy.done'),
  );
}
