import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';

import { type ControlledFieldProps, Field } from '@/components/ui/form/field';
import { FieldFrame } from '@/components/ui/form/field-frame';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { countCharacters } from '@/lib/format/text';

const COUNTER_THRESHOLD = 0.8;

/** `maxLength` shows a counter and never truncates, so that pasted text is not lost. */
export type TextFieldProps<Values extends FieldValues> = ControlledFieldProps<Values> &
  TextInputProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  className,
  maxLength,
  secureTextEntry,
  ...inputProps
}: TextFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const hasNextField = inputProps.returnKeyType === 'next';
  const length = countCharacters(value);
  const counter = maxLength !== undefined &&
    length > (inputProps.multiline ? 0 : maxLength * COUNTER_THRESHOLD) && (
      <Text variant="small" color={length > maxLength ? 'danger' : 'content-muted'}>
        {t('common.counter', { length, maxLength })}
      </Text>
    );

  return (
    <Field label={label} hint={hint} error={error?.message} counter={counter} className={className}>
      <FieldFrame isFocused={isFocused} hasError={error !== undefined}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          secureTextEntry={secureTextEntry && !isRevealed}
          submitBehavior={hasNextField ? 'submit' : undefined}
          // iOS shows the return key of a number pad in a toolbar, in English by default.
          inputAccessoryViewButtonLabel={t(hasNextField ? 'common.next' : 'common.done')}
          {...inputProps}
        />
        {secureTextEntry && (
          <View className="-mr-3">
            <IconButton
              variant="plain"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'common.hideCharacters' : 'common.showCharacters')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </FieldFrame>
    </Field>
  );
}
