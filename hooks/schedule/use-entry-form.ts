import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useSaveEntry } from '@/hooks/schedule/use-schedule-mutations';
import { convertToApiError } from '@/lib/api/api-error';
import type { CrewMember, ScheduleEntryDetail } from '@/lib/api/generated/api.schemas';
import { pickChangedValues } from '@/lib/forms/changed-values';
import {
  buildEntryBody,
  buildNewEntryValues,
  buildSavedEntryValues,
  entryFormSchema,
  type EntryFormValues,
} from '@/lib/schedule/entry-form';

export interface EntryFormOptions {
  shootId: string;
  entryId: string;
  /** The initial date of a new entry. */
  date: string;
  entries: ScheduleEntryDetail[];
  crew: CrewMember[];
}

/** A save that was refused because someone else changed the entry first. */
export interface EntryConflict {
  storedEntry: ScheduleEntryDetail;
  /** Saves the fields that the user changed, and keeps the stored value of the others. */
  saveChanges: () => void;
  discardChanges: () => void;
  dismiss: () => void;
}

interface EntryForm {
  form: UseFormReturn<EntryFormValues>;
  submitForm: () => void;
  /** False for a new entry, and for one that was deleted while the form was open. */
  isStored: boolean;
  conflict: EntryConflict | null;
}

export function useEntryForm({
  shootId,
  entryId,
  date,
  entries,
  crew,
}: EntryFormOptions): EntryForm {
  const storedEntry = entries.find(({ id }) => id === entryId);
  const isStored = storedEntry !== undefined;
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: isStored
      ? buildSavedEntryValues(storedEntry)
      : buildNewEntryValues(entries, date),
  });
  const mutation = useSaveEntry(shootId, entryId, isStored);
  const submitForm = useFormSubmit(form, (values) =>
    mutation.mutateAsync(buildEntryBody(values, crew)),
  );

  function buildConflict(entry: ScheduleEntryDetail): EntryConflict {
    const storedValues = buildSavedEntryValues(entry);
    return {
      storedEntry: entry,
      saveChanges: () => {
        const changes = pickChangedValues(form.getValues(), form.formState.defaultValues ?? {});
        // The first reset makes storedValues the base of any further conflict.
        form.reset(storedValues);
        form.reset({ ...storedValues, ...changes }, { keepDefaultValues: true });
        submitForm();
      },
      discardChanges: () => {
        form.reset(storedValues);
        mutation.reset();
      },
      dismiss: mutation.reset,
    };
  }

  const hasConflict =
    mutation.isError && convertToApiError(mutation.error).code === 'schedule_entry_conflict';
  return {
    form,
    submitForm,
    isStored,
    conflict: hasConflict && isStored ? buildConflict(storedEntry) : null,
  };
}
