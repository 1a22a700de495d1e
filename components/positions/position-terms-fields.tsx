import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/components/ui/form/date-time-field';
import { PickerField } from '@/components/ui/form/picker-field';
import { TextField } from '@/components/ui/form/text-field';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import { limits } from '@/lib/api/generated/limits';
import type { PositionFormValues } from '@/lib/positions/position-form';

const HEADCOUNTS = Array.from({ length: limits.PositionCreate.headcount.max }, (_, index) =>
  String(index + 1),
);

function buildOptions(values: string[]) {
  return values.map((value) => ({ value, label: value }));
}

export function PositionTermsFields({ control }: { control: Control<PositionFormValues> }) {
  const { t } = useTranslation();
  const { currencies } = useCatalog();
  return (
    <>
      <View className="flex-row gap-3">
        <TextField
          control={control}
          name="day_rate"
          label={t('positions.editor.dayRate')}
          placeholder={t('positions.rate.onRequest')}
          hint={t('positions.editor.dayRateHint')}
          inputMode="decimal"
          returnKeyType="done"
          className="flex-1"
        />
        <PickerField
          control={control}
          name="currency"
          label={t('positions.editor.currency')}
          options={buildOptions(currencies)}
          className="w-1/3"
        />
      </View>
      <View className="flex-row gap-3">
        <DateTimeField
          mode="date"
          control={control}
          name="available_from"
          label={t('positions.editor.availableFrom')}
          className="flex-1"
        />
        <PickerField
          control={control}
          name="headcount"
          label={t('positions.editor.headcount')}
          options={buildOptions(HEADCOUNTS)}
          className="w-1/3"
        />
      </View>
    </>
  );
}
