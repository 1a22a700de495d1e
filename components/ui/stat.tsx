import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/theme/class-names';

interface StatProps {
  /** Undefined while it loads. */
  count: number | undefined;
  label: string;
  onPress?: () => void;
  className?: string;
}

export function Stat({ count, label, onPress, className = 'flex-1 items-center' }: StatProps) {
  const { i18n } = useTranslation();
  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={onPress}
      className={mergeClassNames('min-h-11 active:opacity-60', className)}
    >
      <Text variant="title">{count?.toLocaleString(i18n.language) ?? '–'}</Text>
      <Text variant="small" color="content-muted" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
