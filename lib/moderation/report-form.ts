import * as z from 'zod/mini';

import { ReportReason } from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import { buildTextSchema, requiredChoiceSchema } from '@/lib/forms/validation';

export const reportFormSchema = z.object({
  reason: z.pipe(requiredChoiceSchema, z.enum(ReportReason)),
  details: buildTextSchema(limits.ReportCreate.details),
});
