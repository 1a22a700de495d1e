import * as z from 'zod/mini';

import {
  PositionKind,
  type ShootDetail,
  type ShootPosition,
} from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import { buildTextSchema, requiredChoiceSchema } from '@/lib/forms/validation';

export const positionFormSchema = z.object({
  kind: z.enum(PositionKind),
  trade: requiredChoiceSchema,
  title: buildTextSchema(limits.PositionCreate.title),
  day_rate: buildTextSchema(limits.PositionCreate.day_rate),
  currency: requiredChoiceSchema,
  available_from: requiredChoiceSchema,
  headcount: requiredChoiceSchema,
  description: buildTextSchema(limits.PositionCreate.description),
});

export type PositionFormValues = z.infer<typeof positionFormSchema>;

export function buildPositionFormValues(
  shoot: ShootDetail,
  position?: ShootPosition,
): PositionFormValues {
  return {
    kind: position?.kind ?? 'job',
    trade: position?.trade ?? '',
    title: position?.title ?? '',
    day_rate: position?.day_rate?.replace(/\.00$/, '') ?? '',
    currency: position?.currency ?? shoot.default_currency,
    available_from: position?.available_from ?? shoot.start_date,
    headcount: String(position?.headcount ?? 1),
    description: position?.description ?? '',
  };
}
