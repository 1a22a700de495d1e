import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/form/date-time-field';
import { SwitchRow } from '@/components/ui/switch-row';
import type { EntryFormValues } from '@/lib/schedule/entry-form';

const NOON = '12:00';

export function EntryTimeFields({ control }: { control: Control<EntryFormValues> }) {
  const { t } = useTranslation();
  const [callTime, isNextDay] = useWatch({ control, name: ['call_time', 'is_next_day'] });
  const canBeNextDay = callTime !== '' && (callTime < NOON || isNextDay);

  return (
    <>
      <View className="flex-row gap-3">
        <DateTimeField
          mode="date"
          control={control}
          name="date"
          label={t('schedule.editor.date')}
          className="flex-1"
        />
        <DateTimeField
          isClearable
          mode="time"
          control={control}
          name="call_time"
          label={t('schedule.editor.time')}
          className="flex-1"
        />
      </View>
      <RowGroup>
        <Controller
          control={control}
          name="is_call"
          render={({ field }) => (
            <SwitchRow
              title={t('schedule.editor.call')}
              subtitle={t('schedule.editor.callHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {canBeNextDay && (
          <Controller
            control={control}
            name="is_next_day"
            render={({ field }) => (
              <SwitchRow
                title={t('schedule.editor.nextDay')}
                subtitle={t('schedule.editor.nextDayHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </RowGroup>
    </>
  );
}
