import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GenresField } from '@/components/matching/genres-field';
import { FormScreen } from '@/components/ui/form/form-screen';
import { OptionField } from '@/components/ui/form/option-field';
import { Notice } from '@/components/ui/notice';
import { useCatalogOptions } from '@/hooks/catalog/use-catalog-options';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useSaveMatchPrefs } from '@/hooks/matching/use-match-prefs';
import type { MatchPreferences } from '@/lib/api/generated/api.schemas';

export function MatchPrefsForm({ prefs }: { prefs: MatchPreferences }) {
  const { t } = useTranslation();
  const { regionOptions, tradeOptions } = useCatalogOptions();
  const form = useForm({ defaultValues: prefs });
  const { control } = form;
  const [trades, regions] = useWatch({ control, name: ['trades', 'regions'] });
  const submitForm = useFormSubmit(form, useSaveMatchPrefs().mutateAsync);

  return (
    <FormScreen
      title={t('matching.title')}
      control={control}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
    >
      {trades.length > 0 && regions.length > 0 ? (
        <Notice icon="sparkles-outline" tone="success" message={t('matching.active')} />
      ) : (
        <Notice icon="notifications-off-outline" message={t('matching.inactive')} />
      )}
      <OptionField
        control={control}
        name="trades"
        label={t('matching.trades')}
        options={tradeOptions}
      />
      <OptionField
        control={control}
        name="regions"
        label={t('matching.regions')}
        hint={t('matching.regionsHint')}
        options={regionOptions}
      />
      <GenresField control={control} />
    </FormScreen>
  );
}
