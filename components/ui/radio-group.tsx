import { Pressable, View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SelectionIcon } from '@/components/ui/selection-icon';

interface RadioGroupProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few exclusive options, all visible at once. */
export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              accessibilityHint={option.detail}
              onPress={() => onChange(option.value)}
              className="active:opacity-60"
            >
              <ListRow
                title={option.label}
                subtitle={option.detail}
                trailing={<SelectionIcon isSelected={isSelected} />}
              />
            </Pressable>
          );
        })}
      </RowGroup>
    </View>
  );
}
