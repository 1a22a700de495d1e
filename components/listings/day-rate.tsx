import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { MAX_FONT_SCALES } from '@/constants/accessibility';
import { formatDayRateParts } from '@/lib/format/money';
import type { Listing } from '@/lib/listings/listing';

const VARIANTS = {
  card: { amountVariant: 'heading', alignment: 'text-right', maxWidth: 'max-w-full' },
  'action-bar': { amountVariant: 'title', alignment: 'text-left', maxWidth: 'max-w-[55%]' },
} as const;

interface DayRateProps {
  listing: Listing;
  variant: keyof typeof VARIANTS;
}

export function DayRate({ listing, variant }: DayRateProps) {
  const { amount, unit } = formatDayRateParts(listing);
  const { amountVariant, alignment, maxWidth } = VARIANTS[variant];
  if (unit === null) {
    return (
      <Text variant="small" color="content-muted" className={`max-w-[40%] ${alignment}`}>
        {amount}
      </Text>
    );
  }
  return (
    <View className={maxWidth}>
      <Text
        variant={amountVariant}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        className={alignment}
      >
        {amount}
      </Text>
      <Text variant="small" color="content-muted" className={alignment}>
        {unit}
      </Text>
    </View>
  );
}
