import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeletionConsequences } from '@/components/accounts/deletion-consequences';
import { PasswordField } from '@/components/auth/credential-fields';
import { FormScreen } from '@/components/ui/form/form-screen';
import { useDeleteAccount } from '@/hooks/accounts/use-account-changes';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { accountDeletionFormSchema } from '@/lib/accounts/account-forms';

export function AccountDeletionScreen() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(accountDeletionFormSchema),
    defaultValues: { current_password: '' },
  });
  const submitForm = useFormSubmit(form, useDeleteAccount().mutateAsync);

  return (
    <FormScreen
      isDestructive
      title={t('accounts.deletion.title')}
      control={form.control}
      submitLabel={t('accounts.deletion.submit')}
      onSubmit={submitForm}
    >
      <DeletionConsequences />
      {/* The return key does not submit: only the button deletes the account. */}
      <PasswordField
        control={form.control}
        name="current_password"
        label={t('accounts.currentPassword')}
        hint={t('accounts.deletion.hint')}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
