import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/lib/api/generated/api.schemas';
import { blockUser, unblockUser } from '@/lib/api/generated/moderation';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';
import { showSuccessToast } from '@/lib/feedback/toast-store';

type BlockTarget = Pick<UserSummary, 'id' | 'display_name'>;

/** Returns a function that asks for confirmation, then blocks `user`. */
export function useBlockUser(): (user: BlockTarget, onBlocked?: () => void) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  // `onBlocked` is a variable, because a callback passed to mutate is dropped if the caller unmounts.
  const { mutate } = useMutation({
    mutationFn: ({ user }: { user: BlockTarget; onBlocked?: () => void }) => blockUser(user.id),
    onSuccess: (_result, { user, onBlocked }) => {
      onBlocked?.();
      // A block affects every query that can name a user.
      void queryClient.invalidateQueries();
      showSuccessToast(t('moderation.block.done', { name: user.display_name }));
    },
  });

  return (user, onBlocked) =>
    requestConfirmation({
      title: t('moderation.block.title', { name: user.display_name }),
      message: t('moderation.block.message'),
      confirmLabel: t('moderation.block.confirm'),
      isDestructive: true,
      onConfirm: () => mutate({ user, onBlocked }),
    });
}

/** Returns a function that asks for confirmation, then unblocks `user`. */
export function useUnblockUser(): (user: BlockTarget) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (user: BlockTarget) => unblockUser(user.id),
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
