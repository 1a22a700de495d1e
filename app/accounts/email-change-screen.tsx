import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField, PasswordField } from '@/components/auth/credential-fields';
import { SettingsRow } from '@/components/settings/settings-row';
import { RowGroup } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form/form-screen';
import { useChangeEmail } from '@/hooks/accounts/use-account-changes';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import { emailChangeFormSchema } from '@/lib/accounts/account-forms';

export function EmailChangeScreen() {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const form = useForm({
    resolver: zodResolver(emailChangeFormSchema),
    defaultValues: { email: '', current_password: '' },
  });
  const submitForm = useFormSubmit(form, useChangeEmail().mutateAsync);

  return (
    <FormScreen
      title={t('accounts.emailChange.title')}
      control={form.control}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
    >
      <RowGroup>
        <SettingsRow
          icon="mail-outline"
          tone="info"
          title={t('accounts.emailChange.currentEmail')}
          subtitle={profile.email}
        />
      </RowGroup>
      <EmailField
        control={form.control}
        name="email"
        label={t('accounts.emailChange.newEmail')}
        hint={t('accounts.emailChange.hint')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('current_password')}
      />
      <PasswordField
        control={form.control}
        name="current_password"
        label={t('accounts.currentPassword')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
