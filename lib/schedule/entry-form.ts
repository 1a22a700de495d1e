import * as z from 'zod/mini';

import type {
  CrewMember,
  ScheduleEntryDetail,
  ScheduleEntryUpdate,
} from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import {
  buildSelectionSchema,
  buildTextSchema,
  requiredChoiceSchema,
} from '@/lib/forms/validation';
import { listDayEntries } from '@/lib/schedule/schedule-days';

const INITIAL_VERSION = 1;

export const entryFormSchema = z.object({
  version: z.number(),
  date: requiredChoiceSchema,
  call_time: z.string(),
  is_next_day: z.boolean(),
  is_call: z.boolean(),
  location: buildTextSchema(limits.ScheduleEntryCreate.location),
  member_ids: z.nullable(buildSelectionSchema(limits.ScheduleEntryCreate.member_ids)),
  note: buildTextSchema(limits.ScheduleEntryCreate.note),
});

export type EntryFormValues = z.infer<typeof entryFormSchema>;

export function buildNewEntryValues(entries: ScheduleEntryDetail[], date: string): EntryFormValues {
  return {
    version: INITIAL_VERSION,
    date,
    call_time: '',
    is_next_day: false,
    is_call: listDayEntries(entries, date).every((entry) => entry.call_time === null),
    location: '',
    member_ids: null,
    note: '',
  };
}

/** The day's general call, if `values` give chosen members an earlier time. */
export function findPrecededCall(
  entries: ScheduleEntryDetail[],
  { date, call_time, is_next_day, member_ids }: EntryFormValues,
): ScheduleEntryDetail | undefined {
  if (member_ids === null || call_time === '' || is_next_day) return undefined;
  const generalCall = listDayEntries(entries, date).find(
    (entry) => entry.is_call && entry.member_ids === null,
  );
  return generalCall?.call_time && call_time < generalCall.call_time ? generalCall : undefined;
}

export function buildSavedEntryValues(entry: ScheduleEntryDetail): EntryFormValues {
  return {
    version: entry.version,
    date: entry.date,
    call_time: entry.call_time ?? '',
    is_next_day: entry.is_next_day,
    is_call: entry.is_call,
    location: entry.location ?? '',
    member_ids: entry.member_ids,
    note: entry.note ?? '',
  };
}

/** Leaves out chosen members who have left `crew` since the form opened. */
export function buildEntryBody(
  values: EntryFormValues,
  crew: CrewMember[],
): Required<ScheduleEntryUpdate> {
  const crewIds = new Set(crew.map(({ id }) => id));
  return {
    ...values,
    call_time: values.call_time || null,
    member_ids: values.member_ids?.filter((id) => crewIds.has(id)) ?? null,
  };
}
