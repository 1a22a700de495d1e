import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/form/date-time-field';
import { FieldRow } from '@/components/ui/form/field-row';
import { SwitchField } from '@/components/ui/form/switch-field';
import type { EntryFormValues } from '@/lib/schedule/entry-form';

const NOON = '12:00';

export function EntryTimeFields({ control }: { control: Control<EntryFormValues> }) {
  const { t } = useTranslation();
  const [callTime, isNextDay] = useWatch({ control, name: ['call_time', 'is_next_day'] });
  const canBeNextDay = callTime !== '' && (callTime < NOON || isNextDay);

  return (
    <>
      <FieldRow>
        <DateTimeField
          mode="date"
          control={control}
          name="date"
          label={t('schedule.editor.date')}
        />
        <DateTimeField
          isClearable
          mode="time"
          control={control}
          name="call_time"
          label={t('schedule.editor.time')}
        />
      </FieldRow>
      <RowGroup>
        <SwitchField
          control={control}
          name="is_call"
          label={t('schedule.editor.call')}
          hint={t('schedule.editor.callHint')}
        />
        {canBeNextDay && (
          <SwitchField
            control={control}
            name="is_next_day"
            label={t('schedule.editor.nextDay')}
            hint={t('schedule.editor.nextDayHint')}
          />
        )}
      </RowGroup>
    </>
  );
}
