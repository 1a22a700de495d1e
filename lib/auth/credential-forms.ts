import * as z from 'zod/mini';

import { limits } from '@/lib/api/generated/limits';
import { buildTextSchema } from '@/lib/forms/validation';

const emailSchema = buildTextSchema({ ...limits.Credentials.email, min: 1 });

export const signInFormSchema = z.object({
  email: emailSchema,
  password: buildTextSchema(limits.Credentials.password),
});

export const registrationFormSchema = z.object({
  email: emailSchema,
  password: buildTextSchema(limits.Registration.password),
});
