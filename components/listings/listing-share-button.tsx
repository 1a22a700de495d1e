import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import type { ListingDetail } from '@/lib/api/generated/api.schemas';
import { useServices } from '@/lib/device/services';
import { showErrorToast } from '@/lib/feedback/toast-store';
import { formatDateRange } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';

export function ListingShareButton({ listing }: { listing: ListingDetail }) {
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
