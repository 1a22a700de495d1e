import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/credential-fields';
import { Button } from '@/components/ui/button';
import { useSendResetCode } from '@/hooks/accounts/use-password-reset';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { resetCodeFormSchema } from '@/lib/accounts/account-forms';

interface ResetCodeFormProps {
  defaultEmail: string;
  onSent: (email: string) => void;
}

export function ResetCodeForm({ defaultEmail, onSent }: ResetCodeFormProps) {
  const { t } = useTranslation();
  const { mutateAsync: sendCode } = useSendResetCode();
  const form = useForm({
    resolver: zodResolver(resetCodeFormSchema),
    defaultValues: { email: defaultEmail },
  });
  const submitForm = useFormSubmit(form, async ({ email }) => {
    await sendCode({ email });
    onSent(email.trim());
  });

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('accounts.reset.sendCode')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
        className="mt-2"
      />
    </>
  );
}
