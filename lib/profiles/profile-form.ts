import * as z from 'zod/mini';

import type { OwnProfile } from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import { buildSelectionSchema, buildTextSchema } from '@/lib/forms/validation';

export const profileSetupFormSchema = z.object({
  display_name: buildTextSchema(limits.ProfileSetup.display_name),
  trades: buildSelectionSchema(limits.ProfileSetup.trades),
  city: buildTextSchema(limits.ProfileSetup.city),
  region: z.string(),
  bio: buildTextSchema(limits.ProfileSetup.bio),
});

export const profileFormSchema = z.extend(profileSetupFormSchema, {
  demo_reel_url: buildTextSchema(limits.ProfileUpdate.demo_reel_url),
});

export type ProfileSetupFormValues = z.infer<typeof profileSetupFormSchema>;
export type ProfileFormValues = z.infer<typeof profileFormSchema>;

export function buildProfileFormValues(profile: OwnProfile): ProfileFormValues {
  return {
    display_name: profile.display_name,
    trades: profile.trades,
    city: profile.city ?? '',
    region: profile.region ?? '',
    bio: profile.bio ?? '',
    demo_reel_url: profile.demo_reel_url ?? '',
  };
}
