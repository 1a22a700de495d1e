import { useTranslation } from 'react-i18next';

import { ListingPage } from '@/components/listings/listing-page';
import { ShootSkeleton } from '@/components/shoots/shoot-skeleton';
import { QueryScreen } from '@/components/ui/query-screen';
import { useListing } from '@/hooks/listings/use-listings';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ListingScreen({ route }: ScreenProps<'Listing'>) {
  const { t } = useTranslation();
  const query = useListing(route.params.positionId);
  return (
    <QueryScreen title={t('listings.detail.title')} query={query} skeleton={<ShootSkeleton />}>
      {(listing) => <ListingPage key={listing.id} listing={listing} query={query} />}
    </QueryScreen>
  );
}
