import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { FieldFrame } from '@/components/ui/form/field-frame';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/theme';

interface FieldValueProps {
  valueText: string;
  placeholder: string;
  icon: IconName;
  hasError: boolean;
  /** Shown in place of `valueText`. */
  children?: ReactNode;
}

/** The framed, read-only value of a field that is edited in a sheet or dialog. */
export function FieldValue({ valueText, placeholder, icon, hasError, children }: FieldValueProps) {
  return (
    <FieldFrame hasError={hasError}>
      <View className="flex-1 py-1.5">
        {children || (
          <Text color={valueText ? 'content' : 'content-muted'}>{valueText || placeholder}</Text>
        )}
      </View>
      <Icon name={icon} size={18} color="content-muted" />
    </FieldFrame>
  );
}

export function FieldButton({
  label,
  onPress,
  ...valueProps
}: FieldValueProps & { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueProps.valueText || valueProps.placeholder}`}
      onPress={onPress}
      className="active:opacity-70"
    >
      <FieldValue {...valueProps} />
    </Pressable>
  );
}
