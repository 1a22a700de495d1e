import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Cover, type CoverSource } from '@/components/ui/cover';
import { Scrim } from '@/components/ui/scrim';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { MAX_FONT_SCALES } from '@/constants/accessibility';
import { HEADER_BAR_HEIGHT } from '@/constants/theme';

const MIN_WINDOW_HEIGHT_RATIO = 0.26;
const MAX_DISPLAY_TITLE_LENGTH = 28;

export interface CoverHeaderProps {
  cover: CoverSource;
  overline: string;
  title: string;
  subtitle: string;
}

/** A titled picture that leaves room at its top for the status bar and a header bar. */
export function CoverHeader({ cover, overline, title, subtitle }: CoverHeaderProps) {
  const insets = useSafeAreaInsets();
  const minHeight = insets.top + useWindowDimensions().height * MIN_WINDOW_HEIGHT_RATIO;
  return (
    <ThemeScope scheme="dark">
      <Cover {...cover} className="absolute inset-0" />
      <View style={{ minHeight }}>
        <View className="grow" style={{ minHeight: insets.top + HEADER_BAR_HEIGHT }}>
          <Scrim variant="status-bar" />
        </View>
        {/* A fixed height gives the overline the same contrast whatever the title's length. */}
        <View className="h-12">
          <Scrim variant="above-caption" />
        </View>
        <View className="px-4 pb-4">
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
          <Text maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>{subtitle}</Text>
        </View>
      </View>
    </ThemeScope>
  );
}
