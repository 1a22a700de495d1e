import { Pressable } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/theme/class-names';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

export function LinkButton({ label, onPress, className }: LabelledAction & { className?: string }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-h-11 min-w-11 items-center justify-center active:opacity-60',
        className,
      )}
    >
      <Text variant="small-strong" color="accent-content">
        {label}
      </Text>
    </Pressable>
  );
}
