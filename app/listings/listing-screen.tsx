import { ListingAbout } from '@/components/listings/listing-about';
import { ListingActionBar } from '@/components/listings/listing-action-bar';
import { ListingFacts } from '@/components/listings/listing-facts';
import { ListingHeader } from '@/components/listings/listing-header';
import { ListingNotice } from '@/components/listings/listing-notice';
import { ListingAboutPlaceholder } from '@/components/listings/listing-skeletons';
import { ShootSkeleton } from '@/components/shoots/shoot-skeleton';
import { QueryScreen } from '@/components/ui/query-screen';
import { QueryScrollView } from '@/components/ui/query-scroll-view';
import { Screen } from '@/components/ui/screen';
import { useListing } from '@/hooks/listings/use-listings';
import { isListingDetail } from '@/lib/listings/listing';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ListingScreen({ route }: ScreenProps<'Listing'>) {
  const query = useListing(route.params.positionId);
  const detail = query.data && isListingDetail(query.data) ? query.data : undefined;
  return (
    <QueryScreen query={query} skeleton={<ShootSkeleton />}>
      {(listing) => (
        <Screen key={listing.id} isEdgeToEdge>
          <ListingHeader listing={listing} detail={detail} />
          <QueryScrollView query={query} skeleton={null}>
            {() => (
              <>
                {detail && <ListingNotice listing={detail} />}
                <ListingFacts listing={listing} detail={detail} />
                {detail ? <ListingAbout listing={detail} /> : <ListingAboutPlaceholder />}
              </>
            )}
          </QueryScrollView>
          <ListingActionBar listing={listing} detail={detail} />
        </Screen>
      )}
    </QueryScreen>
  );
}
