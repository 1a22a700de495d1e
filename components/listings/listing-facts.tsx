import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import { formatDate, formatDateRange, formatRelativeTime } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import type { ListingContent } from '@/lib/listings/listing';

export function ListingFacts({ listing, detail }: ListingContent) {
  const { t } = useTranslation();
  const { formatLocation } = useCatalog();
  const isViewerFree =
    detail?.is_listed && !detail.is_owner && detail.overlapping_shoot_title === null;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="calendar-clear-outline" />}
        title={formatDateRange(listing.start_date, listing.end_date, 'long')}
        subtitle={
          detail &&
          t('listings.detail.neededFrom', { date: formatDate(detail.available_from, 'EEE d MMM') })
        }
        trailing={isViewerFree && <Badge tone="success" label={t('listings.detail.free')} />}
      />
      <ListRow
        leading={<IconTile icon="location-outline" />}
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
