import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { ListingDetail } from '@/lib/api/generated/api.schemas';

/** Says why the viewer cannot apply, or might not want to. */
export function ListingNotice({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  if (listing.application_status === 'accepted') {
    return (
      <Notice tone="success" icon="checkmark-circle-outline" message={t('listings.detail.hired')} />
    );
  }
  if (!listing.is_listed) {
    const message = t(listing.listed_at ? 'listings.detail.notOpen' : 'listings.detail.notListed');
    return <Notice tone="neutral" icon="lock-closed-outline" message={message} />;
  }
  if (listing.overlapping_shoot_title !== null) {
    const message = t('listings.detail.overlap', { title: listing.overlapping_shoot_title });
    return <Notice icon="alert-circle-outline" message={message} />;
  }
  return null;
}
