import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/lib/api/generated/api.schemas';
import { listBlockedUsers, unblockUser } from '@/lib/api/generated/moderation';
import { cursorPagination, flattenPages } from '@/lib/api/pagination';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { queryKeys } from '@/lib/query/query-keys';

export function useBlockedUsers(): UseInfiniteQueryResult<UserSummary[]> {
  return useInfiniteQuery({
    queryKey: [...queryKeys.settings, 'blocked-users'],
    queryFn: ({ pageParam }) => listBlockedUsers({ cursor: pageParam }),
    ...cursorPagination,
    select: flattenPages,
  });
}

/** Returns a function that asks for confirmation, then unblocks `user`. */
export function useUnblockUser(): (user: UserSummary) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (user: UserSummary) => unblockUser(user.id),
    onSuccess: (_result, user) => {
      void queryClient.invalidateQueries();
      showSuccessToast(t('moderation.unblock.done', { name: user.display_name }));
    },
  });

  return (user) =>
    requestConfirmation({
      title: t('moderation.unblock.title', { name: user.display_name }),
      message: t('moderation.unblock.message'),
      confirmLabel: t('moderation.unblock.action'),
      onConfirm: () => mutate(user),
    });
}
