import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { buildCallDaysKey, UPCOMING_CALLS_KEY } from '@/hooks/calls/use-calls';
import type { CallDay, CallDelivery, CallSlot, OwnCall } from '@/lib/api/generated/api.schemas';
import { confirmCall, sendCall, sendCallReminder } from '@/lib/api/generated/calls';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { invalidateKeys } from '@/lib/query/query-client';
import { buildShootKey, queryKeys } from '@/lib/query/query-keys';

const DELIVERY_REQUESTS = { send: sendCall, remind: sendCallReminder };

function invalidateCalls(queryClient: QueryClient, shootId: string): Promise<void> {
  return invalidateKeys(queryClient, [buildShootKey(shootId, 'calls'), queryKeys.myCalls]);
}

function replaceCachedCall(queryClient: QueryClient, call: OwnCall): void {
  queryClient.setQueryData<OwnCall[]>(UPCOMING_CALLS_KEY, (calls) =>
    calls?.map((item) =>
      item.shoot_id === call.shoot_id && item.date === call.date ? call : item,
    ),
  );
  queryClient.setQueryData<CallDay[]>(buildCallDaysKey(call.shoot_id), (days) =>
    days?.map((day) => (day.date === call.date ? { ...day, own_call: call } : day)),
  );
}

/** Takes the slot on screen, so that the server refuses it if the call has changed since. */
export function useConfirmCall(
  shootId: string,
  date: string,
): UseMutationResult<OwnCall, Error, CallSlot> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (slot) => confirmCall(shootId, date, slot),
    onSuccess: (call) => {
      // On a weak signal, the refetch can fail after the confirmation has succeeded.
      replaceCachedCall(queryClient, call);
      showSuccessToast(t('calls.confirm.done'));
    },
    onSettled: () => void invalidateCalls(queryClient, shootId),
  });
}

export function useCallDelivery(
  shootId: string,
  date: string,
  action: keyof typeof DELIVERY_REQUESTS,
): UseMutationResult<CallDelivery, Error, void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  function describeDelivery(delivery: CallDelivery): string {
    if (delivery.recipient_count === 0) return t(`calls.${action}.alreadyDone`);
    const summary = t(`calls.${action}.done`, { count: delivery.recipient_count });
    if (delivery.unreachable_count === 0) return summary;
    return `${summary} ${t('calls.unreachableCount', { count: delivery.unreachable_count })}`;
  }

  return useMutation({
    mutationFn: () => DELIVERY_REQUESTS[action](shootId, date),
    onSuccess: (delivery) => {
      showSuccessToast(describeDelivery(delivery));
      return invalidateCalls(queryClient, shootId);
    },
  });
}
