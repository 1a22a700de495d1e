import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/theme';
import { useColors } from '@/hooks/theme/use-colors';
import { mergeClassNames } from '@/lib/theme/class-names';

const VARIANT_CLASSES = {
  outlined: 'border border-outline bg-surface',
  muted: 'bg-surface-muted',
  // On a picture, inside a dark ThemeScope.
  overlay: 'bg-black/50',
  plain: 'bg-transparent',
};

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isLoading = false,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className={mergeClassNames(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        VARIANT_CLASSES[variant],
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.content} />
      ) : (
        <Icon name={icon} size={21} />
      )}
    </Pressable>
  );
}
