import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ClearButton } from '@/components/ui/clear-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import type { Option } from '@/lib/forms/option';

interface FilterChipProps {
  label: string;
  /** Replaces `label` while the filter is set. */
  valueText: string | undefined;
  onClear: () => void;
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** A chip that opens the sheet of one filter. Once the filter is set, its cross clears it. */
export function FilterChip({ label, valueText, onClear, renderSheet }: FilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isSet = valueText !== undefined;
  return (
    <View>
      <Chip
        label={valueText ?? label}
        accessibilityLabel={isSet ? `${label}, ${valueText}` : label}
        isSelected={isSet}
        trailingIcon={isSet ? 'close' : 'chevron-down'}
        onPress={() => setIsOpen(true)}
      />
      {isSet && <ClearButton label={label} onPress={onClear} />}
      {isOpen && renderSheet(() => setIsOpen(false))}
    </View>
  );
}

interface OptionFilterChipProps {
  label: string;
  options: Option[];
  values: string[];
  onChange: (values: string[]) => void;
}

export function OptionFilterChip({ label, options, values, onChange }: OptionFilterChipProps) {
  const firstLabel = options.find(({ value }) => value === values[0])?.label;
  return (
    <FilterChip
      label={label}
      valueText={values.length > 1 ? `${firstLabel} +${values.length - 1}` : firstLabel}
      onClear={() => onChange([])}
      renderSheet={(closeSheet) => (
        <OptionSheet
          title={label}
          options={options}
          values={values}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}
