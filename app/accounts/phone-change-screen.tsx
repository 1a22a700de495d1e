import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/settings/settings-row';
import { RowGroup } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import { useChangePhone } from '@/hooks/accounts/use-account-changes';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import { phoneChangeFormSchema } from '@/lib/accounts/account-forms';

export function PhoneChangeScreen() {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const form = useForm({
    resolver: zodResolver(phoneChangeFormSchema),
    defaultValues: { phone: profile.formatted_phone ?? '' },
  });
  const submitForm = useFormSubmit(form, useChangePhone().mutateAsync);

  return (
    <FormScreen
      title={t('accounts.phoneChange.title')}
      control={form.control}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
    >
      <RowGroup>
        <SettingsRow
          icon="lock-closed-outline"
          tone="info"
          title={t('accounts.phoneChange.visibilityTitle')}
          subtitle={t('accounts.phoneChange.visibilityText')}
        />
      </RowGroup>
      <TextField
        control={form.control}
        name="phone"
        label={t('accounts.phoneChange.label')}
        hint={t('accounts.phoneChange.hint')}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
