import * as z from 'zod/mini';

import { limits } from '@/lib/api/generated/limits';
import { buildTextSchema } from '@/lib/forms/validation';
import { i18n } from '@/lib/i18n/i18n';
import { findLinkPath } from '@/lib/invites/pasted-link';

export const joinFormSchema = z.object({
  role_label: buildTextSchema(limits.InviteAcceptance.role_label),
  phone: buildTextSchema(limits.InviteAcceptance.phone),
});

/** Takes pasted text, and outputs the app path of the link in it. */
export const pastedLinkFormSchema = z.object({
  link: z.pipe(
    z.pipe(z.string(), z.transform(findLinkPath)),
    z.string({ error: () => i18n.t('invites.paste.invalid') }),
  ),
});
