import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/form/form-screen';
import { OptionField } from '@/components/ui/form/option-field';
import { TextField } from '@/components/ui/form/text-field';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useCatalogOptions } from '@/hooks/catalog/use-catalog-options';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useSetUpProfile } from '@/hooks/profiles/use-own-profile';
import { limits } from '@/lib/api/generated/limits';
import { profileSetupFormSchema } from '@/lib/profiles/profile-form';
import { signOut } from '@/lib/session/sign-out';

const { ProfileSetup: fieldLimits } = limits;

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { regionOptions, tradeOptions } = useCatalogOptions();
  const form = useForm({
    resolver: zodResolver(profileSetupFormSchema),
    defaultValues: { display_name: '', trades: [], city: '', region: '', bio: '' },
  });
  const { control } = form;
  const submitForm = useFormSubmit(form, useSetUpProfile().mutateAsync);

  return (
    <FormScreen
      title={t('profiles.setup.title')}
      control={control}
      submitLabel={t('profiles.setup.submit')}
      onSubmit={submitForm}
      headerActions={
        <IconButton icon="log-out-outline" label={t('auth.signOut')} onPress={signOut} />
      }
    >
      <Notice icon="sparkles-outline" message={t('profiles.setup.introduction')} />
      <TextField
        control={control}
        name="display_name"
        label={t('profiles.fields.displayName')}
        hint={t('profiles.fields.displayNameHint')}
        maxLength={fieldLimits.display_name.max}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <OptionField
        control={control}
        name="trades"
        label={t('profiles.fields.trades')}
        hint={t('profiles.fields.tradesHint', fieldLimits.trades)}
        options={tradeOptions}
        maxCount={fieldLimits.trades.max}
      />
      <TextField
        control={control}
        name="city"
        label={t('profiles.fields.city')}
        maxLength={fieldLimits.city.max}
        textContentType="addressCity"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <OptionField
        control={control}
        name="region"
        label={t('profiles.fields.region')}
        options={regionOptions}
      />
      <TextField
        multiline
        control={control}
        name="bio"
        label={t('profiles.fields.bio')}
        placeholder={t('profiles.fields.bioPlaceholder')}
        maxLength={fieldLimits.bio.max}
      />
    </FormScreen>
  );
}
