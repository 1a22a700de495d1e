import * as z from 'zod/mini';

import { limits } from '@/lib/api/generated/limits';
import { buildTextSchema } from '@/lib/forms/validation';

export const emailSchema = buildTextSchema({ ...limits.Credentials.email, min: 1 });
export const passwordSchema = buildTextSchema(limits.Credentials.password);
export const newPasswordSchema = buildTextSchema(limits.Registration.password);

export const signInFormSchema = z.object({ email: emailSchema, password: passwordSchema });

export const registrationFormSchema = z.object({ email: emailSchema, password: newPasswordSchema });
