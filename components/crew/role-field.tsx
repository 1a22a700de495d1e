import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RoleSheet } from '@/components/crew/role-sheet';
import { type ControlledFieldProps, Field } from '@/components/ui/form/field';
import { FieldButton } from '@/components/ui/form/field-button';
import { useCatalog } from '@/hooks/catalog/use-catalog';

export function RoleField<Values extends FieldValues>({
  control,
  name,
  suggestedRoles,
  ...fieldProps
}: ControlledFieldProps<Values> & { suggestedRoles: string[] }) {
  const { t } = useTranslation();
  const { getTradeLabel } = useCatalog();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const role: string = field.value;

  return (
    <Field {...fieldProps} focusRef={field.ref} error={fieldState.error?.message}>
      <FieldButton
        label={fieldProps.label}
        valueText={getTradeLabel(role) || role}
        placeholder={t('common.choose')}
        icon="chevron-down"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RoleSheet
          role={role}
          suggestedRoles={suggestedRoles}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
