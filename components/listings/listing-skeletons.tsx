import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonBlock, SkeletonPulse, SkeletonRows } from '@/components/ui/skeleton';
import { useIsOnline } from '@/hooks/query/use-is-online';

// Two cards on the smallest phone and four on a large one, so that the skeleton never scrolls.
const WINDOW_HEIGHT_PER_CARD = 230;

export function ListingCardsSkeleton() {
  const cardCount = Math.floor(useWindowDimensions().height / WINDOW_HEIGHT_PER_CARD);
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index} className="mb-3 gap-3">
      <View className="flex-row gap-3">
        <SkeletonBlock className="size-12 rounded-thumbnail min-[360px]:size-[68px]" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-[18px] w-3/4" />
          <SkeletonBlock className="h-3 w-1/2" />
          <SkeletonBlock className="h-[22px] w-20" />
        </View>
        <SkeletonBlock className="h-[18px] w-12" />
      </View>
      <View className="flex-row justify-between">
        <SkeletonBlock className="h-4 w-2/5" />
        <SkeletonBlock className="h-4 w-1/5" />
      </View>
    </Card>
  ));
}

export function ListingAboutPlaceholder() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('listings.detail.offlineTitle')}
        message={t('listings.detail.offline')}
      />
    );
  }
  return (
    <SkeletonPulse>
      <View className="gap-3 pt-1">
        <SkeletonBlock className="h-5 w-2/5" />
        <SkeletonBlock className="h-3.5" />
        <SkeletonBlock className="h-3.5" />
        <SkeletonBlock className="mb-2 h-3.5 w-3/5" />
        <SkeletonRows rowCount={1} leadingClassName="size-11 rounded-full" />
      </View>
    </SkeletonPulse>
  );
}
