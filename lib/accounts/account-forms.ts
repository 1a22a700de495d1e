import * as z from 'zod/mini';

import { limits } from '@/lib/api/generated/limits';
import { emailSchema, newPasswordSchema, passwordSchema } from '@/lib/auth/credential-forms';
import { buildTextSchema } from '@/lib/forms/validation';

const codeSchema = buildTextSchema({ ...limits.EmailVerification.code, min: 1 });

export const resetCodeFormSchema = z.object({ email: emailSchema });

export const passwordResetFormSchema = z.object({
  code: codeSchema,
  new_password: newPasswordSchema,
});

export const emailVerificationFormSchema = z.object({ code: codeSchema });

export const emailChangeFormSchema = z.object({
  email: emailSchema,
  current_password: passwordSchema,
});

export const phoneChangeFormSchema = z.object({
  phone: buildTextSchema(limits.ProfileUpdate.phone),
});

export const passwordChangeFormSchema = z.object({
  current_password: passwordSchema,
  new_password: newPasswordSchema,
});

export const accountDeletionFormSchema = z.object({ current_password: passwordSchema });
