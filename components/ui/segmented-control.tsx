import { selectionAsync } from 'expo-haptics';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/theme/class-names';

export interface SelectionProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  return (
    <View role="radiogroup" className="flex-row rounded-control bg-surface-muted">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
            className="min-h-11 flex-1 p-[3px] active:opacity-70"
          >
            <View
              className={mergeClassNames(
                'grow justify-center rounded-[11px] px-1.5 py-1',
                isSelected ? 'bg-surface-raised' : 'bg-surface-muted',
              )}
            >
              <Text
                variant="small-strong"
                color={isSelected ? 'content' : 'content-muted'}
                className="text-center text-[14px]/[18px]"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
