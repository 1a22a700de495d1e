import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatDayRateParts } from '@/lib/format/money';
import type { Listing } from '@/lib/listings/listing';

const VARIANTS = {
  card: { amountVariant: 'heading', alignment: 'text-right' },
  'action-bar': { amountVariant: 'title', alignment: 'text-left' },
} as const;

interface DayRateProps {
  listing: Listing;
  variant: keyof typeof VARIANTS;
}

export function DayRate({ listing, variant }: DayRateProps) {
  const { amount, unit } = formatDayRateParts(listing);
  const { amountVariant, alignment } = VARIANTS[variant];
  if (unit === null) {
    return (
      <Text variant="small" color="content-muted" className={`max-w-[40%] ${alignment}`}>
        {amount}
      </Text>
    );
  }
  return (
    <View className="max-w-[55%]">
      <Text variant={amountVariant} numberOfLines={1} adjustsFontSizeToFit className={alignment}>
        {amount}
      </Text>
      <Text variant="small" color="content-muted" className={alignment}>
        {unit}
      </Text>
    </View>
  );
}
