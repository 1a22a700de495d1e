import * as z from 'zod/mini';

import { Genre, type ShootDetail, Visibility } from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import type { LocalFile } from '@/lib/device/local-file';
import { buildTextSchema, requiredChoiceSchema } from '@/lib/forms/validation';

export const shootFormSchema = z.object({
  cover_file_id: z.nullable(z.string()),
  coverFile: z.nullable(z.custom<LocalFile>()),
  title: buildTextSchema(limits.ShootCreate.title),
  genre: z.enum(Genre),
  start_date: requiredChoiceSchema,
  end_date: requiredChoiceSchema,
  location_city: buildTextSchema(limits.ShootCreate.location_city),
  region: requiredChoiceSchema,
  visibility: z.enum(Visibility),
  description: buildTextSchema(limits.ShootCreate.description),
  safety_note: buildTextSchema(limits.ShootCreate.safety_note),
  nearest_hospital: buildTextSchema(limits.ShootCreate.nearest_hospital),
});

export type ShootFormValues = z.infer<typeof shootFormSchema>;

export function buildShootFormValues(shoot: Partial<ShootDetail>): ShootFormValues {
  return {
    cover_file_id: shoot.cover_file_id ?? null,
    coverFile: null,
    title: shoot.title ?? '',
    genre: shoot.genre ?? 'short_film',
    start_date: shoot.start_date ?? '',
    end_date: shoot.end_date ?? '',
    location_city: shoot.location_city ?? '',
    region: shoot.region ?? '',
    visibility: shoot.visibility ?? 'public',
    description: shoot.description ?? '',
    safety_note: shoot.safety_note ?? '',
    nearest_hospital: shoot.nearest_hospital ?? '',
  };
}
