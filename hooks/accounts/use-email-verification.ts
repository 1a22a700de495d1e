import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useProfileMutation } from '@/hooks/profiles/use-profile-mutation';
import { sendVerificationCode, verifyEmail } from '@/lib/api/generated/accounts';
import type { EmailVerification, VerificationCodeRequest } from '@/lib/api/generated/api.schemas';
import { showSuccessToast } from '@/lib/feedback/toast-store';

export function useSendVerificationCode(): UseMutationResult<void, Error, VerificationCodeRequest> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (request) => sendVerificationCode(request),
    onSuccess: (_result, request) => {
      if (request.is_resend) showSuccessToast(t('accounts.code.resent'));
    },
  });
}

export function useVerifyEmail(): UseMutationResult<unknown, Error, EmailVerification> {
  const { t } = useTranslation();
  return useProfileMutation(
    (verification) => verifyEmail(verification),
    t('accounts.verification.done'),
  );
}
