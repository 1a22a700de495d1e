import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PasswordReset, TokenPair } from '@/lib/api/generated/api.schemas';
import { resetPassword, sendPasswordResetCode } from '@/lib/api/generated/auth';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { storeTokens } from '@/lib/session/session-store';

interface ResetCodeRequest {
  email: string;
  isResend?: boolean;
}

export function useSendResetCode(): UseMutationResult<void, Error, ResetCodeRequest> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: ({ email }) => sendPasswordResetCode({ email }),
    onSuccess: (_result, { isResend }) => {
      if (isResend) showSuccessToast(t('accounts.code.resent'));
    },
  });
}

/** Signs in with the new password. */
export function useResetPassword(): UseMutationResult<TokenPair, Error, PasswordReset> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (reset) => resetPassword(reset),
    onSuccess: (tokens) => {
      storeTokens(tokens);
      showSuccessToast(t('accounts.passwordChange.done'));
    },
  });
}
