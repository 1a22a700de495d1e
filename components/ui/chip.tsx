import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/theme';
import { mergeClassNames } from '@/lib/theme/class-names';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** 'checkbox' and 'radio' announce `isSelected`. A chip that opens a sheet is a 'button'. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const color = isSelected ? 'on-primary' : 'content';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={mergeClassNames(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="small-strong" color={color} numberOfLines={1} className="max-w-52">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Pressable>
  );
}

/** A full-width row of chips that scrolls sideways. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Chips that wrap onto several lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>;
}
