import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useProfileMutation } from '@/hooks/profiles/use-profile-mutation';
import { changeEmail, changePassword, deleteAccount } from '@/lib/api/generated/accounts';
import type {
  EmailChange,
  PasswordChange,
  PasswordConfirmation,
} from '@/lib/api/generated/api.schemas';
import { updateProfile } from '@/lib/api/generated/profiles';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { endSession } from '@/lib/session/session-store';

export function useChangeEmail(): UseMutationResult<unknown, Error, EmailChange> {
  const { t } = useTranslation();
  return useProfileMutation((change) => changeEmail(change), t('accounts.emailChange.done'));
}

export function useChangePhone(): UseMutationResult<unknown, Error, { phone: string }> {
  const { t } = useTranslation();
  return useProfileMutation((change) => updateProfile(change), t('accounts.phoneChange.done'));
}

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (change) => changePassword(change),
    onSuccess: () => showSuccessToast(t('accounts.passwordChange.done')),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, PasswordConfirmation> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (confirmation) => deleteAccount(confirmation),
    onSuccess: () => {
      // Ending the session hides the current toast, so it comes first.
      endSession();
      showSuccessToast(t('accounts.deletion.done'));
    },
  });
}
