import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/theme';
import { useColors } from '@/hooks/theme/use-colors';
import { mergeClassNames } from '@/lib/theme/class-names';

const VARIANTS = {
  primary: { background: 'bg-primary', color: 'on-primary' },
  secondary: { background: 'bg-surface-muted', color: 'content' },
  destructive: { background: 'bg-danger-soft', color: 'danger' },
  plain: { background: 'bg-transparent', color: 'content' },
  'plain-destructive': { background: 'bg-transparent', color: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 44 points high instead of 52, for buttons inside cards and headers. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Needed when several buttons on a screen have the same label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const colors = useColors();
  const { background, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 rounded-control py-1.5 active:opacity-70',
        isCompact ? 'min-h-11 px-3.5' : 'min-h-[52px] px-5',
        background,
        isDisabled && 'opacity-60',
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant="body-strong"
        color={color}
        className={mergeClassNames('shrink text-center', !isCompact && 'text-[16px]/[21px]')}
      >
        {label}
      </Text>
    </Pressable>
  );
}
