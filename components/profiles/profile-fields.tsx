import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionField } from '@/components/ui/form/option-field';
import { TextField } from '@/components/ui/form/text-field';
import { useCatalogOptions } from '@/hooks/catalog/use-catalog-options';
import { limits } from '@/lib/api/generated/limits';
import type { ProfileSetupFormValues } from '@/lib/profiles/profile-form';

const { ProfileSetup: fieldLimits } = limits;

/** The fields that Profile setup and the profile editor share. Render it in a FormProvider. */
export function ProfileFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileSetupFormValues>();
  const { regionOptions, tradeOptions } = useCatalogOptions();
  return (
    <>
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
    </>
  );
}
