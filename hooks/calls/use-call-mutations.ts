import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { CallDelivery, CallSlot, OwnCall } from '@/lib/api/generated/api.schemas';
import { confirmCall, sendCall, sendCallReminder } from '@/lib/api/generated/calls';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { invalidateKeys } from '@/lib/query/query-client';
import { buildShootKey, queryKeys } from '@/lib/query/query-keys';

const DELIVERY_REQUESTS = { send: sendCall, remind: sendCallReminder };

function useCallInvalidation(shootId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateKeys(queryClient, [buildShootKey(shootId, 'calls'), queryKeys.myCalls]);
}

/** Takes the slot on screen, so that the server refuses it if the call has changed since. */
export function useConfirmCall(
  shootId: string,
  date: string,
): UseMutationResult<OwnCall, Error, CallSlot> {
  const { t } = useTranslation();
  const invalidateCalls = useCallInvalidation(shootId);
  return useMutation({
    mutationFn: (slot) => confirmCall(shootId, date, slot),
    onSuccess: () => {
      showSuccessToast(t('calls.confirm.done'));
      return invalidateCalls();
    },
    // Not awaited: offline, the refetch is paused and would keep the mutation pending.
    onError: () => void invalidateCalls(),
  });
}

export function useCallDelivery(
  shootId: string,
  date: string,
  action: keyof typeof DELIVERY_REQUESTS,
): UseMutationResult<CallDelivery, Error, void> {
  const { t } = useTranslation();
  const invalidateCalls = useCallInvalidation(shootId);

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
      return invalidateCalls();
    },
  });
}
