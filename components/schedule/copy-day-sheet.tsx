import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DateTimeField } from '@/components/ui/form/date-time-field';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useCreationId } from '@/hooks/forms/use-creation-id';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useCopyDay } from '@/hooks/schedule/use-schedule-mutations';
import type { ScheduleEntryDetail } from '@/lib/api/generated/api.schemas';
import { formatLongDay } from '@/lib/format/days';
import { findFirstFreeDate, listDayEntries } from '@/lib/schedule/schedule-days';

interface CopyDaySheetProps {
  shootId: string;
  date: string;
  entries: ScheduleEntryDetail[];
  onCopied: (targetDate: string) => void;
  onClose: () => void;
}

export function CopyDaySheet({ shootId, date, entries, onCopied, onClose }: CopyDaySheetProps) {
  const { t } = useTranslation();
  const copyId = useCreationId();
  const copyDay = useCopyDay(shootId);
  const form = useForm({ defaultValues: { target_date: findFirstFreeDate(entries, date) } });
  const targetDate = useWatch({ control: form.control, name: 'target_date' });
  const { isSubmitting } = form.formState;
  const submitForm = useFormSubmit(form, async ({ target_date }) => {
    await copyDay.mutateAsync({ id: copyId, source_date: date, target_date });
    onClose();
    onCopied(target_date);
  });
  const targetEntryCount = listDayEntries(entries, targetDate).length;

  return (
    <Sheet
      title={t('schedule.copy.title')}
      subtitle={t('schedule.copy.subtitle', { day: formatLongDay(date) })}
      onClose={onClose}
    >
      <DateTimeField
        mode="date"
        control={form.control}
        name="target_date"
        label={t('schedule.copy.targetDate')}
      />
      {targetEntryCount > 0 && targetDate !== date && !isSubmitting && (
        <Notice
          icon="information-circle-outline"
          message={t('schedule.copy.existingEntries', { count: targetEntryCount })}
        />
      )}
      <Button
        label={t('schedule.copy.submit', { count: listDayEntries(entries, date).length })}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
