import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeActions } from '@/components/accounts/code-actions';
import { CodeField } from '@/components/accounts/code-field';
import { PasswordField } from '@/components/auth/credential-fields';
import { Button } from '@/components/ui/button';
import { useResetPassword, useSendResetCode } from '@/hooks/accounts/use-password-reset';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { passwordResetFormSchema } from '@/lib/accounts/account-forms';

interface PasswordResetFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function PasswordResetForm({ email, onChangeEmail }: PasswordResetFormProps) {
  const { t } = useTranslation();
  const { mutate: sendCode, isPending: isSending } = useSendResetCode();
  const { mutateAsync: resetPassword } = useResetPassword();
  const form = useForm({
    resolver: zodResolver(passwordResetFormSchema),
    defaultValues: { code: '', new_password: '' },
  });
  const submitForm = useFormSubmit(form, (values) => resetPassword({ ...values, email }));

  return (
    <>
      <CodeField
        control={form.control}
        name="code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="new_password"
        label={t('accounts.newPassword')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('accounts.reset.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
        className="mt-2"
      />
      <CodeActions
        isSending={isSending}
        onResend={() => sendCode({ email, isResend: true })}
        onChangeEmail={onChangeEmail}
      />
    </>
  );
}
