import * as z from 'zod/mini';

import { limits } from '@/lib/api/generated/limits';
import { buildSelectionSchema, buildTextSchema } from '@/lib/forms/validation';

export const profileSetupFormSchema = z.object({
  display_name: buildTextSchema(limits.ProfileSetup.display_name),
  trades: buildSelectionSchema(limits.ProfileSetup.trades),
  city: buildTextSchema(limits.ProfileSetup.city),
  region: z.string(),
  bio: buildTextSchema(limits.ProfileSetup.bio),
});
