import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { type ControlledFieldProps, Field, FieldButton } from '@/components/ui/form/field';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/lib/device/services';
import { formatDate } from '@/lib/format/dates';
import {
  getToday,
  parseWallClock,
  serializeWallClock,
  type WallClockMode,
} from '@/lib/format/wall-clock';

interface DateTimeFieldProps<Values extends FieldValues> extends ControlledFieldProps<Values> {
  /** The form value is 'yyyy-MM-dd' or 'HH:mm', and '' until chosen. */
  mode: WallClockMode;
  /** Where the picker starts while the field is empty. */
  suggestedValue?: string;
  isClearable?: boolean;
}

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  suggestedValue,
  isClearable,
  ...fieldProps
}: DateTimeFieldProps<Values>) {
  const { t } = useTranslation();
  const { dateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const value: string = field.value;

  function commitDate(date: Date): void {
    field.onChange(serializeWallClock(date, mode));
    setSheetDate(null);
  }

  function openPicker(): void {
    const date = parseWallClock(
      value || suggestedValue || (mode === 'date' ? getToday() : '08:00'),
      mode,
    );
    if ('openDialog' in dateTimePicker)
      dateTimePicker.openDialog({ mode, value: date, onChange: commitDate });
    else setSheetDate(date);
  }

  return (
    <Field {...fieldProps} focusRef={field.ref} error={fieldState.error?.message}>
      <View className="flex-row items-center">
        <View className="flex-1">
          <FieldButton
            label={fieldProps.label}
            valueText={value && mode === 'date' ? formatDate(value) : value}
            placeholder={t('common.choose')}
            icon={mode === 'date' ? 'calendar-clear-outline' : 'time-outline'}
            hasError={fieldState.invalid}
            onPress={openPicker}
          />
        </View>
        {isClearable && value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => field.onChange('')}
          />
        )}
      </View>
      {sheetDate && 'InlinePicker' in dateTimePicker && (
        <Sheet title={fieldProps.label} hasWheel onClose={() => setSheetDate(null)}>
          <dateTimePicker.InlinePicker mode={mode} value={sheetDate} onChange={setSheetDate} />
          <Button label={t('common.done')} onPress={() => commitDate(sheetDate)} />
        </Sheet>
      )}
    </Field>
  );
}
