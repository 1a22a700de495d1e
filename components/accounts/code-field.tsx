import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/form/text-field';
import { MAX_FONT_SCALES } from '@/constants/accessibility';
import { useColors } from '@/hooks/theme/use-colors';
import { fontFamilies } from '@/theme.config';

/** The input of a mailed code. It sets no length limit, so a code pasted with spaces is not cut. */
export function CodeField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <TextField
      label={t('accounts.code.label')}
      hint={t('accounts.code.hint')}
      inputMode="numeric"
      autoComplete="one-time-code"
      maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: 58,
        color: colors.content,
        fontFamily: fontFamilies.archivo,
        fontSize: 26,
        letterSpacing: 8,
        textAlign: 'center',
      }}
      {...props}
    />
  );
}
