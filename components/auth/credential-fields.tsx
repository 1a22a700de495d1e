import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/form/text-field';
import { limits } from '@/lib/api/generated/limits';

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: TextFieldProps<Values> & { isNew?: boolean }) {
  const { t } = useTranslation();
  return (
    <TextField
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew ? t('auth.passwordHint', limits.Registration.password) : undefined}
      {...props}
    />
  );
}
