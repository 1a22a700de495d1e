import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { type ControlledFieldProps, Field } from '@/components/ui/form/field';
import { FieldButton, FieldValue } from '@/components/ui/form/field-button';
import { Sheet } from '@/components/ui/sheet';
import { useColors } from '@/hooks/theme/use-colors';

// TalkBack skips a view whose opacity is 0.
const INVISIBLE_OPACITY = 0.004;

interface PickerFieldProps<Values extends FieldValues> extends ControlledFieldProps<Values> {
  options: { value: string; label: string }[];
}

/** The platform's picker, for a short list. A long or searchable list uses OptionField. */
export function PickerField<Values extends FieldValues>({
  control,
  name,
  options,
  ...fieldProps
}: PickerFieldProps<Values>) {
  const { t } = useTranslation();
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { label } = fieldProps;
  // On iOS the picker is an inline wheel. Elsewhere it opens its own dialog when tapped.
  const isWheel = Platform.OS === 'ios';

  const valueProps = {
    valueText: options.find(({ value }) => value === field.value)?.label ?? '',
    placeholder: t('common.choose'),
    icon: 'chevron-down',
    hasError: fieldState.invalid,
  } as const;
  const picker = (
    <Picker<string>
      accessibilityLabel={label}
      prompt={label}
      selectedValue={field.value}
      onValueChange={(value) => field.onChange(value)}
      itemStyle={{ color: colors.content }}
      style={!isWheel && [StyleSheet.absoluteFill, { opacity: INVISIBLE_OPACITY }]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <Field {...fieldProps} focusRef={field.ref} error={fieldState.error?.message}>
      {isWheel ? (
        <FieldButton {...valueProps} label={label} onPress={() => setIsOpen(true)} />
      ) : (
        <View>
          <FieldValue {...valueProps} />
          {picker}
        </View>
      )}
      {isOpen && (
        <Sheet title={label} hasWheel onClose={() => setIsOpen(false)}>
          {picker}
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </Field>
  );
}
