import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { NotificationItem } from '@/lib/api/generated/api.schemas';
import { markAllNotificationsRead, markNotificationRead } from '@/lib/api/generated/notifications';
import { openAppPath } from '@/lib/navigation/pending-link-store';
import { invalidateKeys } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';

export function useMarkAllRead(): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(),
    onSuccess: () => invalidateKeys(queryClient, [queryKeys.notifications]),
  });
}

export function useOpenNotification(): (
  notification: Pick<NotificationItem, 'id' | 'target_path'>,
) => void {
  const queryClient = useQueryClient();
  return ({ id, target_path }) => {
    openAppPath(target_path);
    // The target also opens offline. The notification then stays unread, which needs no message.
    markNotificationRead(id).then(
      () => invalidateKeys(queryClient, [queryKeys.notifications]),
      () => undefined,
    );
  };
}
