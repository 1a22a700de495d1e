import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ControlledFieldProps, Field } from '@/components/ui/form/field';
import { FieldButton } from '@/components/ui/form/field-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import type { Option } from '@/lib/forms/option';

interface OptionFieldProps<Values extends FieldValues> extends ControlledFieldProps<Values> {
  options: Option[];
  placeholder?: string;
  maxCount?: number;
}

/** Chooses several options if the form value is an array, and one if it is a string. */
export function OptionField<Values extends FieldValues>({
  control,
  name,
  options,
  placeholder,
  maxCount,
  ...fieldProps
}: OptionFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const fieldValue: string | string[] = field.value;
  const isMultiple = Array.isArray(fieldValue);
  const values = [fieldValue].flat();
  const labels = values.flatMap(
    (value) => options.find((option) => option.value === value)?.label ?? [],
  );

  return (
    <Field {...fieldProps} focusRef={field.ref} error={fieldState.error?.message}>
      <FieldButton
        label={fieldProps.label}
        valueText={labels.join(', ')}
        placeholder={placeholder ?? t('common.choose')}
        icon="chevron-down"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      >
        {isMultiple && labels.length > 0 && <OptionTags labels={labels} />}
      </FieldButton>
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          values={values}
          maxCount={isMultiple ? maxCount : 1}
          onChange={(newValues) => field.onChange(isMultiple ? newValues : newValues[0])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

function OptionTags({ labels }: { labels: string[] }) {
  return (
    <View className="-ml-1.5 flex-row flex-wrap gap-1.5 py-0.5">
      {labels.map((label) => (
        <View key={label} className="max-w-full rounded-badge bg-surface-muted px-2.5 py-[7px]">
          <Text variant="small-strong">{label}</Text>
        </View>
      ))}
    </View>
  );
}
