import { useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { ScheduleEntryDetail } from '@/lib/api/generated/api.schemas';
import { type EntryFormValues, findPrecededCall } from '@/lib/schedule/entry-form';

/**
 * Makes a new entry a call once it is for chosen members and precedes the general call, whose
 * location fills an empty one. Otherwise those members would be sent the later time.
 */
export function useSuggestedCall(
  { control, getValues, setValue }: UseFormReturn<EntryFormValues>,
  entries: ScheduleEntryDetail[],
  isNew: boolean,
): void {
  const generalCall = useWatch({ control, compute: (values) => findPrecededCall(entries, values) });
  const isEarlyCall = isNew && generalCall !== undefined;
  const generalLocation = generalCall?.location;

  useEffect(() => {
    if (!isEarlyCall) return;
    setValue('is_call', true);
    if (generalLocation && getValues('location') === '') setValue('location', generalLocation);
  }, [generalLocation, getValues, isEarlyCall, setValue]);
}
