import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { convertToApiError } from '@/lib/api/api-error';
import { hideToast, showErrorToast } from '@/lib/feedback/toast-store';

/**
 * Returns the submit handler of `form`, which runs `saveValues` once at a time.
 * A refusal appears under its field, or else in a toast. The input is always kept.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
): () => void {
  const isRunningRef = useRef(false);

  function reportError(error: unknown): void {
    const { fields, message } = convertToApiError(error);
    const fieldErrors = Object.entries(fields).filter(([name]) => name in form.getValues());
    for (const [name, fieldMessage] of fieldErrors) {
      form.setError(name as Path<Values>, { message: fieldMessage }, { shouldFocus: true });
    }
    // The query client has already shown a toast for the failed mutation.
    if (fieldErrors.length > 0) return hideToast();
    form.setError('root', { message });
    showErrorToast(error, submitForm);
  }

  function submitForm(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    const validateAndSave = form.handleSubmit((values) => {
      Keyboard.dismiss();
      return saveValues(values).catch(reportError);
    });
    void validateAndSave().finally(() => (isRunningRef.current = false));
  }

  return submitForm;
}
