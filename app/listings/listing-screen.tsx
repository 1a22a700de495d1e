import { ListingPage } from '@/components/listings/listing-page';
import { ShootSkeleton } from '@/components/shoots/shoot-skeleton';
import { QueryScreen } from '@/components/ui/query-screen';
import { useListing } from '@/hooks/listings/use-listings';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ListingScreen({ route }: ScreenProps<'Listing'>) {
  const query = useListing(route.params.positionId);
  return (
    <QueryScreen query={query} skeleton={<ShootSkeleton />}>
      {(listing) => <ListingPage key={listing.id} listing={listing} query={query} />}
    </QueryScreen>
  );
}
