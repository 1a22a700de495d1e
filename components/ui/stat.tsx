import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/text';

interface StatProps {
  /** Undefined while it loads. */
  count: number | undefined;
  label: string;
  onPress?: () => void;
}

export function Stat({ count, label, onPress }: StatProps) {
  const { i18n } = useTranslation();
  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={onPress}
      className="min-h-11 flex-1 items-center active:opacity-60"
    >
      <Text variant="title">{count?.toLocaleString(i18n.language) ?? '–'}</Text>
      <Text variant="small" color="content-muted" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
