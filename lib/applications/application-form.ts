import * as z from 'zod/mini';

import { limits } from '@/lib/api/generated/limits';
import { buildTextSchema } from '@/lib/forms/validation';

export const applicationFormSchema = z.object({
  message: buildTextSchema(limits.ApplicationCreate.message),
  is_contact_shared: z.boolean(),
});

export type ApplicationFormValues = z.infer<typeof applicationFormSchema>;
