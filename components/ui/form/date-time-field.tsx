import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ClearButton } from '@/components/ui/clear-button';
import { type ControlledFieldProps, Field } from '@/components/ui/form/field';
import { FieldButton } from '@/components/ui/form/field-button';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/lib/device/services';
import { formatDate } from '@/lib/format/dates';
import {
  getToday,
  parseWallClock,
  serializeWallClock,
  type WallClockMode,
} from '@/lib/format/wall-clock';

const MODE_ICONS = { date: 'calendar-clear-outline', time: 'time-outline' } as const;
const DEFAULT_TIME = '08:00';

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
  const canClear = isClearable && value !== '';

  function commitDate(date: Date): void {
    field.onChange(serializeWallClock(date, mode));
    setSheetDate(null);
  }

  function openPicker(): void {
    const date = parseWallClock(
      value || suggestedValue || (mode === 'date' ? getToday() : DEFAULT_TIME),
      mode,
    );
    if ('openDialog' in dateTimePicker)
      dateTimePicker.openDialog({ mode, value: date, onChange: commitDate });
    else setSheetDate(date);
  }

  return (
    <Field {...fieldProps} focusRef={field.ref} error={fieldState.error?.message}>
      <View>
        <FieldButton
          label={fieldProps.label}
          valueText={value && mode === 'date' ? formatDate(value) : value}
          placeholder={t('common.choose')}
          icon={canClear ? 'close-circle' : MODE_ICONS[mode]}
          hasError={fieldState.invalid}
          onPress={openPicker}
        />
        {canClear && <ClearButton label={fieldProps.label} onPress={() => field.onChange('')} />}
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
