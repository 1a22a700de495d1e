import { useColors } from '@/hooks/theme/use-colors';
import type { DateTimePickerOptions } from '@/lib/device/date-time-picker';
import { parseWallClock, serializeWallClock } from '@/lib/format/wall-clock';

export function BrowserDateTimePicker({ mode, value, onChange }: DateTimePickerOptions) {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={serializeWallClock(value, mode)}
      onChange={({ target }) => target.value && onChange(parseWallClock(target.value, mode))}
      style={{
        padding: 16,
        borderRadius: 14,
        font: '22px Inter_600SemiBold',
        color: colors.content,
        background: colors.surface,
      }}
    />
  );
}
