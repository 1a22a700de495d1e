import * as z from 'zod/mini';

import { Genre } from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import { buildTextSchema } from '@/lib/forms/validation';
import { i18n } from '@/lib/i18n/i18n';

export const projectFormSchema = z.object({
  title: buildTextSchema(limits.ManualProjectCreate.title),
  role: buildTextSchema(limits.ManualProjectCreate.role),
  year: z
    .string()
    .check(z.trim(), z.regex(/^\d{4}$/, { error: () => i18n.t('profiles.project.invalidYear') })),
  genre: z.enum(Genre),
});

export type ProjectFormValues = z.infer<typeof projectFormSchema>;
