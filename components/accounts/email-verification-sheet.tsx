import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeActions } from '@/components/accounts/code-actions';
import { CodeField } from '@/components/accounts/code-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useSendVerificationCode, useVerifyEmail } from '@/hooks/accounts/use-email-verification';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { emailVerificationFormSchema } from '@/lib/accounts/account-forms';

const SUBTITLE_KEYS = {
  idle: 'accounts.verification.sending',
  pending: 'accounts.verification.sending',
  success: 'accounts.verification.sent',
  error: 'accounts.verification.notSent',
} as const;

/** Mails a code to `email` when it opens, and asks for it. */
export function EmailVerificationSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: sendCode, status } = useSendVerificationCode();
  const { mutateAsync: verifyEmail } = useVerifyEmail();
  const form = useForm({
    resolver: zodResolver(emailVerificationFormSchema),
    defaultValues: { code: '' },
  });
  const submitForm = useFormSubmit(form, (values) => verifyEmail(values).then(onClose));

  useEffect(() => sendCode({ is_resend: false }), [sendCode]);

  return (
    <Sheet
      title={t('accounts.verification.title')}
      subtitle={t(SUBTITLE_KEYS[status], { email })}
      onClose={onClose}
    >
      <CodeField
        control={form.control}
        name="code"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('accounts.verification.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <CodeActions
        isSending={status === 'pending'}
        onResend={() => sendCode({ is_resend: true })}
        onChangeEmail={() => {
          onClose();
          navigation.navigate('EmailChange');
        }}
      />
    </Sheet>
  );
}
