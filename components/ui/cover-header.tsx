import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Cover, type CoverSource } from '@/components/ui/cover';
import { BackButton } from '@/components/ui/screen-header';
import { Scrim } from '@/components/ui/scrim';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { MAX_FONT_SCALES } from '@/constants/accessibility';

const MAX_DISPLAY_TITLE_LENGTH = 28;

interface CoverHeaderProps {
  cover: CoverSource;
  overline: string;
  title: string;
  subtitle: string;
  /** IconButtons of the 'overlay' variant. */
  actions?: ReactNode;
}

/** A picture header that extends under the status bar. Use it with `<Screen isEdgeToEdge>`. */
export function CoverHeader({ cover, overline, title, subtitle, actions }: CoverHeaderProps) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <Cover {...cover} className="absolute inset-0" />
      <View className="justify-between" style={{ minHeight: insets.top + height * 0.26 }}>
        <View className="flex-row justify-between px-4" style={{ paddingTop: insets.top + 8 }}>
          <Scrim variant="status-bar" />
          <BackButton variant="overlay" />
          <View className="flex-row gap-2">{actions}</View>
        </View>
        <View className="px-4 pb-4 pt-10">
          <Scrim variant="caption" />
          <Text
            variant="overline"
            color="accent-content"
            maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          >
            {overline}
          </Text>
          <Text
            role="heading"
            variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
          >
            {title}
          </Text>
          <Text numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
            {subtitle}
          </Text>
        </View>
      </View>
    </ThemeScope>
  );
}
