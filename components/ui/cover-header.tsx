import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Cover, type CoverSource } from '@/components/ui/cover';
import { BackButton } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { MAX_FONT_SCALES } from '@/constants/accessibility';

const TOP_SCRIM_COLORS = ['#0B0E1773', '#0B0E1700'] as const;
const TEXT_SCRIM_COLORS = ['#0B0E1700', '#0B0E17B3', '#0B0E17F2'] as const;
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
          <LinearGradient colors={TOP_SCRIM_COLORS} style={StyleSheet.absoluteFill} />
          <BackButton variant="overlay" />
          <View className="flex-row gap-2">{actions}</View>
        </View>
        <View className="px-4 pb-4 pt-10">
          <LinearGradient
            colors={TEXT_SCRIM_COLORS}
            locations={[0, 0.33, 1]}
            style={StyleSheet.absoluteFill}
          />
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
