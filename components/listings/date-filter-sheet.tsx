import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { DateTimeField } from '@/components/ui/form/date-time-field';
import { FieldRow } from '@/components/ui/form/field-row';
import { Sheet } from '@/components/ui/sheet';
import { buildUpcomingRange, type DateFilter, dateFilterSchema } from '@/lib/listings/date-filter';

const PRESET_DAY_COUNTS = [7, 30, 90];

interface DateFilterSheetProps {
  value: DateFilter;
  onChange: (value: DateFilter) => void;
  onClose: () => void;
}

export function DateFilterSheet({ value, onChange, onClose }: DateFilterSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(dateFilterSchema),
    defaultValues: { date_from: value.date_from ?? '', date_to: value.date_to ?? '' },
  });
  const firstDate = useWatch({ control, name: 'date_from' });

  function applyRange(range: DateFilter): void {
    onChange({ date_from: range.date_from || undefined, date_to: range.date_to || undefined });
    onClose();
  }

  return (
    <Sheet
      title={t('listings.filters.dates')}
      subtitle={t('listings.dates.hint')}
      onClose={onClose}
    >
      <ChipGroup>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={t('listings.dates.nextDays', { dayCount })}
            onPress={() => applyRange(buildUpcomingRange(dayCount))}
          />
        ))}
      </ChipGroup>
      <FieldRow>
        <DateTimeField
          control={control}
          name="date_from"
          mode="date"
          label={t('listings.dates.from')}
        />
        <DateTimeField
          control={control}
          name="date_to"
          mode="date"
          label={t('listings.dates.to')}
          suggestedValue={firstDate}
        />
      </FieldRow>
      <View className="mt-2 flex-row gap-2">
        <Button variant="secondary" label={t('common.clear')} onPress={() => applyRange({})} />
        <Button
          label={t('listings.dates.submit')}
          onPress={() => void handleSubmit(applyRange)()}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
