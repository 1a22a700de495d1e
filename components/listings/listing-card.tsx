import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApplicationBadge } from '@/components/applications/application-badge';
import { DayRate } from '@/components/listings/day-rate';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import type { ListingSummary } from '@/lib/api/generated/api.schemas';
import { formatDateRange } from '@/lib/format/dates';

export const ListingCard = memo(function ListingCard({ listing }: { listing: ListingSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLocation } = useCatalog();
  const { application_status: applicationStatus } = listing;
  return (
    <Card
      className="mb-3 gap-3"
      onPress={() => navigation.navigate('Listing', { positionId: listing.id })}
    >
      <View className="flex-row gap-3">
        <Cover
          id={listing.shoot_id}
          genre={listing.genre}
          url={listing.cover_thumbnail_url}
          className="size-12 rounded-thumbnail min-[360px]:size-[68px]"
        />
        <View className="flex-1 gap-1">
          {/* A wide rate wraps below the title instead of breaking its words. */}
          <View className="flex-row flex-wrap items-start justify-end gap-x-2">
            <View className="grow basis-[108px] gap-0.5">
              <Text variant="heading" numberOfLines={2}>
                {listing.title}
              </Text>
              <Text variant="small" color="content-muted" numberOfLines={1}>
                {listing.shoot_title}
              </Text>
            </View>
            <DayRate listing={listing} variant="card" />
          </View>
          <View className="flex-row flex-wrap gap-1">
            <Badge label={t(`common.genres.${listing.genre}`)} />
            {listing.kind === 'casting' && (
              <Badge tone="info" label={t('positions.kinds.casting')} />
            )}
            {listing.is_match && applicationStatus === null && (
              <Badge tone="accent" icon="sparkles" label={t('listings.card.match')} />
            )}
            {applicationStatus === 'pending' ? (
              <Badge tone="success" label={t('listings.card.applied')} />
            ) : (
              applicationStatus !== null && <ApplicationBadge state={applicationStatus} />
            )}
          </View>
        </View>
      </View>
      <View className="flex-row items-center gap-1">
        <Icon name="location-outline" size={15} color="content-muted" />
        <Text variant="small" color="content-muted" numberOfLines={1} className="mr-2 flex-1">
          {formatLocation(listing.location_city, listing.region)}
        </Text>
        <Icon name="calendar-clear-outline" size={15} color="content-muted" />
        <Text variant="small" color="content-muted" className="max-w-[55%]">
          {formatDateRange(listing.start_date, listing.end_date)}
        </Text>
      </View>
    </Card>
  );
});
