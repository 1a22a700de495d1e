import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/auth/credential-fields';
import { SettingsRow } from '@/components/settings/settings-row';
import { RowGroup } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form/form-screen';
import { useChangePassword } from '@/hooks/accounts/use-account-changes';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { passwordChangeFormSchema } from '@/lib/accounts/account-forms';

export function PasswordChangeScreen() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(passwordChangeFormSchema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const submitForm = useFormSubmit(form, useChangePassword().mutateAsync);

  return (
    <FormScreen
      title={t('accounts.passwordChange.title')}
      control={form.control}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
    >
      <RowGroup>
        <SettingsRow
          icon="phone-portrait-outline"
          tone="info"
          title={t('accounts.passwordChange.sessionsTitle')}
          subtitle={t('accounts.passwordChange.sessionsText')}
        />
      </RowGroup>
      <PasswordField
        control={form.control}
        name="current_password"
        label={t('accounts.currentPassword')}
        hint={t('accounts.passwordChange.forgottenHint')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="new_password"
        label={t('accounts.newPassword')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
