import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/theme';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import { formatDateRange, formatRelativeTime } from '@/lib/format/dates';
import { formatShortDay } from '@/lib/format/days';
import { joinDetails } from '@/lib/format/text';
import type { ListingContent } from '@/lib/listings/listing';

export function ListingFacts({ listing, detail }: ListingContent) {
  const { t } = useTranslation();
  const { formatLocation } = useCatalog();
  const isViewerFree =
    detail?.is_listed && !detail.is_owner && detail.overlapping_shoot_title === null;
  return (
    <RowGroup>
      <FactRow
        icon="calendar-clear-outline"
        title={formatDateRange(listing.start_date, listing.end_date, 'long')}
        subtitle={
          detail && t('listings.detail.neededFrom', { date: formatShortDay(detail.available_from) })
        }
        badge={isViewerFree && <Badge tone="success" label={t('listings.detail.free')} />}
      />
      <FactRow
        icon="location-outline"
        title={formatLocation(listing.location_city, listing.region)}
        subtitle={joinDetails(
          detail?.is_listed &&
            t('listings.detail.openCount', {
              count: detail.headcount - detail.filled_count,
              headcount: detail.headcount,
              context: detail.filled_count > 0 ? 'partial' : undefined,
            }),
          detail?.listed_at &&
            t('listings.detail.posted', { time: formatRelativeTime(detail.listed_at) }),
        )}
      />
    </RowGroup>
  );
}

interface FactRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  badge?: ReactNode;
}

/** Unlike ListRow, it never truncates: the badge moves below text that needs the width. */
function FactRow({ icon, title, subtitle, badge }: FactRowProps) {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconTile icon={icon} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1.5">
        <View className="max-w-full">
          <Text variant="body-strong">{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="small" color="content-muted">
              {subtitle}
            </Text>
          )}
        </View>
        {badge}
      </View>
    </View>
  );
}
