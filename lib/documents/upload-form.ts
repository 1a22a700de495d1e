import * as z from 'zod/mini';

import { DocumentCategory } from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import type { LocalFile } from '@/lib/device/local-file';
import { formatDate } from '@/lib/format/dates';
import { matchesSearch } from '@/lib/format/text';
import { buildTextSchema } from '@/lib/forms/validation';
import { i18n } from '@/lib/i18n/i18n';

// What productions call these files, in English and French.
const NAME_KEYWORDS = {
  call_sheet: ['call sheet', 'callsheet', 'feuille service', 'fds'],
  schedule: ['schedule', 'plan travail', 'planning', 'pdt'],
};

export const uploadFormSchema = z.object({
  // The server truncates a long name instead of refusing it.
  name: buildTextSchema({ min: limits.DocumentCreate.name.min }),
  category: z.enum(DocumentCategory),
  shoot_date: z.string(),
});

export type UploadFormValues = z.infer<typeof uploadFormSchema>;

/** The camera roll does not always report a name. */
export function getUploadName({ name }: LocalFile): string {
  const timeText = formatDate(new Date().toISOString(), 'd MMM yyyy HH.mm.ss');
  return name ?? `${i18n.t('documents.categories.photo')} ${timeText}`;
}

function suggestCategory({ name }: LocalFile): DocumentCategory {
  if (name === null) return 'photo';
  for (const category of ['call_sheet', 'schedule'] as const) {
    if (NAME_KEYWORDS[category].some((keyword) => matchesSearch(name, keyword))) return category;
  }
  if (/\.(jpe?g|png|hei[cf]|hif)$/i.test(name)) return 'photo';
  return /\.pdf$/i.test(name) ? 'pdf' : 'other';
}

export function buildUploadFormValues(file: LocalFile): UploadFormValues {
  return { name: getUploadName(file), category: suggestCategory(file), shoot_date: '' };
}
