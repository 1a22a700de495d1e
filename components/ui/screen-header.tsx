import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, type IconButtonProps } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { HEADER_BAR_HEIGHT } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/theme/use-is-narrow-screen';

export function BackButton(props: Partial<IconButtonProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      {...props}
    />
  );
}

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

/** The header of a stacked screen. */
export function ScreenHeader({
  title,
  subtitle,
  leading = <BackButton />,
  actions,
}: ScreenHeaderProps) {
  return (
    <View
      className="flex-row items-center gap-3 px-4 py-2"
      style={{ minHeight: HEADER_BAR_HEIGHT }}
    >
      {leading}
      <View className="flex-1">
        {title !== undefined && (
          <Text
            role="heading"
            variant={subtitle ? 'heading' : 'title'}
            numberOfLines={subtitle ? 1 : 2}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="small" color="content-muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-2">{actions}</View>
    </View>
  );
}

/** The header of one of the four tabs. */
export function TabHeader({ title, actions }: { title: string; actions: ReactNode }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 pb-2 pt-3">
      <Text
        role="heading"
        // With a fixed line height, adjustsFontSizeToFit can shrink text to 4 points on iOS.
        variant={isNarrow ? 'title' : 'display'}
        numberOfLines={1}
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}
