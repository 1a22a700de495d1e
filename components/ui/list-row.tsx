import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/theme/use-is-narrow-screen';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 py-3';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron if the row is pressable. It must not be a control in that case. */
  trailing?: ReactNode;
  /** Replaces `trailing`, or goes under the text on a narrow screen. */
  badge?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  badge,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="content-muted" />,
}: ListRowProps) {
  const isNarrow = useIsNarrowScreen();
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="body-strong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="content-muted">
            {subtitle}
          </Text>
        )}
        {isNarrow && badge && <View className="mt-1 flex-row">{badge}</View>}
      </View>
      {(!isNarrow && badge) || trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
