import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type { WallClockMode } from '@/lib/format/wall-clock';
import { getDateLocale } from '@/lib/i18n/i18n';

export interface DateTimePickerOptions {
  mode: WallClockMode;
  value: Date;
  onChange: (value: Date) => void;
}

/** Android opens a system dialog. iOS renders an inline control, which the field puts in a sheet. */
export type DateTimePicker =
  | { openDialog: (options: DateTimePickerOptions) => void }
  | { InlinePicker: ComponentType<DateTimePickerOptions> };

function openDialog({ mode, value, onChange }: DateTimePickerOptions): void {
  DateTimePickerAndroid.open({
    mode,
    value,
    is24Hour: true,
    onValueChange: (_, date) => onChange(date),
  });
}

function InlinePicker({ mode, value, onChange }: DateTimePickerOptions) {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={getDateLocale().code}
      onValueChange={(_, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? { openDialog } : { InlinePicker };
