import * as z from 'zod/mini';

import { countCharacters } from '@/lib/format/text';
import { i18n } from '@/lib/i18n/i18n';

/** Bounds from lib/api/generated/limits.ts. Every other rule is checked by the server alone. */
interface Bounds {
  min?: number;
  max?: number;
}

// Messages are functions, so that they are translated when the error occurs.

export function buildTextSchema({ min = 0, max = Infinity }: Bounds) {
  return z.string().check(
    z.refine((text) => min === 0 || countCharacters(text) > 0, {
      error: () => i18n.t('common.validation.required'),
    }),
    z.refine((text) => countCharacters(text) >= min, {
      error: () => i18n.t('common.validation.tooShort', { min }),
    }),
    z.refine((text) => countCharacters(text) <= max, {
      error: () => i18n.t('common.validation.tooLong', { max }),
    }),
  );
}

export function buildSelectionSchema({ min = 0, max = Infinity }: Bounds) {
  return z
    .array(z.string())
    .check(
      z.minLength(min, { error: () => i18n.t('common.validation.tooFew', { min }) }),
      z.maxLength(max, { error: () => i18n.t('common.validation.tooMany', { max }) }),
    );
}

/** For a picker, option or date field, whose value is '' until the user chooses. */
export const requiredChoiceSchema = z
  .string()
  .check(z.minLength(1, { error: () => i18n.t('common.validation.choiceRequired') }));
