import { type FieldValues, useController } from 'react-hook-form';

import type { ControlledFieldProps } from '@/components/ui/form/field';
import { SwitchRow } from '@/components/ui/switch-row';

/** A boolean field, drawn as a row of a RowGroup. */
export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Omit<ControlledFieldProps<Values>, 'className'>) {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />;
}
