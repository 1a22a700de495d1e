import { useTranslation } from 'react-i18next';

import { AudienceField } from '@/components/schedule/audience-field';
import { DeleteEntryButton } from '@/components/schedule/delete-entry-button';
import { EntryConflictSheet } from '@/components/schedule/entry-conflict-sheet';
import { EntryTimeFields } from '@/components/schedule/entry-time-fields';
import { LocationField } from '@/components/schedule/location-field';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import { Notice } from '@/components/ui/notice';
import { type EntryFormOptions, useEntryForm } from '@/hooks/schedule/use-entry-form';
import { useDeleteEntry } from '@/hooks/schedule/use-schedule-mutations';
import { useSuggestedCall } from '@/hooks/schedule/use-suggested-call';
import { limits } from '@/lib/api/generated/limits';

interface EntryFormProps extends EntryFormOptions {
  isNew: boolean;
  /** Leaves the form for the schedule of `date`, after a save or a deletion. */
  onDone: (date: string) => void;
}

export function EntryForm({ isNew, onDone, ...options }: EntryFormProps) {
  const { t } = useTranslation();
  const { shootId, entryId, date, entries, crew } = options;
  const { form, submitForm, isStored, conflict } = useEntryForm(options);
  const { control } = form;
  useSuggestedCall(form, entries, isNew);
  const deletion = useDeleteEntry(shootId);
  const isDeleting = deletion.isPending || deletion.isSuccess;
  const isDeletedElsewhere = !isNew && !isStored && !isDeleting;

  function deleteEntry(): void {
    // A form with changes would ask a second question when it closes.
    form.reset();
    deletion.mutate(entryId, { onSuccess: () => onDone(date) });
  }

  return (
    <FormScreen
      title={t(isNew ? 'schedule.editor.newTitle' : 'schedule.editor.editTitle')}
      control={control}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      onSaved={() => onDone(form.getValues('date'))}
      headerActions={
        !isNew &&
        !isDeletedElsewhere && <DeleteEntryButton isLoading={isDeleting} onConfirm={deleteEntry} />
      }
    >
      {isDeletedElsewhere && (
        <Notice icon="alert-circle-outline" message={t('schedule.editor.deletedElsewhere')} />
      )}
      <EntryTimeFields control={control} />
      <LocationField control={control} entries={entries} />
      <AudienceField control={control} crew={crew} />
      <TextField
        multiline
        control={control}
        name="note"
        label={t('schedule.editor.note')}
        placeholder={t('schedule.editor.notePlaceholder')}
        maxLength={limits.ScheduleEntryCreate.note.max}
      />
      {conflict && <EntryConflictSheet conflict={conflict} crew={crew} />}
    </FormScreen>
  );
}
