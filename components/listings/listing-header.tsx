import { useTranslation } from 'react-i18next';

import { CoverHeader } from '@/components/ui/cover-header';
import { IconButton } from '@/components/ui/icon-button';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import type { ListingDetail } from '@/lib/api/generated/api.schemas';
import { useServices } from '@/lib/device/services';
import { showErrorToast } from '@/lib/feedback/toast-store';
import { formatDateRange } from '@/lib/format/dates';
import { joinDetails, matchesSearch } from '@/lib/format/text';
import type { ListingContent } from '@/lib/listings/listing';

export function ListingHeader({ listing, detail }: ListingContent) {
  const { t } = useTranslation();
  const tradeLabel = useCatalog().getTradeLabel(listing.trade);
  const isTradeInTitle = matchesSearch(listing.title, tradeLabel);
  return (
    <CoverHeader
      cover={{
        id: listing.shoot_id,
        genre: listing.genre,
        url: detail ? detail.cover_url : listing.cover_thumbnail_url,
      }}
      overline={joinDetails(
        t(`common.genres.${listing.genre}`),
        t(`positions.kinds.${listing.kind}`),
      )}
      title={listing.title}
      subtitle={joinDetails(listing.shoot_title, !isTradeInTitle && tradeLabel)}
      actions={detail?.is_listed && <ShareButton listing={detail} />}
    />
  );
}

function ShareButton({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const summary = joinDetails(
    listing.title,
    listing.shoot_title,
    listing.location_city,
    formatDateRange(listing.start_date, listing.end_date),
  );
  return (
    <IconButton
      variant="overlay"
      icon="share-outline"
      label={t('listings.detail.share')}
      onPress={() => sharing.shareText(`${summary}\n${listing.share_url}`).catch(showErrorToast)}
    />
  );
}
