import { useTranslation } from 'react-i18next';

import { ListingAbout } from '@/components/listings/listing-about';
import { ListingActionBar } from '@/components/listings/listing-action-bar';
import { ListingFacts } from '@/components/listings/listing-facts';
import { ListingNotice } from '@/components/listings/listing-notice';
import { ListingShareButton } from '@/components/listings/listing-share-button';
import { ListingAboutPlaceholder } from '@/components/listings/listing-skeletons';
import { CoverScreen } from '@/components/ui/cover-screen';
import type { QueryState } from '@/components/ui/query-view';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import { joinDetails, matchesSearch } from '@/lib/format/text';
import { isListingDetail, type Listing } from '@/lib/listings/listing';

export function ListingPage({ listing, query }: { listing: Listing; query: QueryState<Listing> }) {
  const { t } = useTranslation();
  const tradeLabel = useCatalog().getTradeLabel(listing.trade);
  const isTradeInTitle = matchesSearch(listing.title, tradeLabel);
  const detail = isListingDetail(listing) ? listing : undefined;
  return (
    <CoverScreen
      query={query}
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
      actions={detail?.is_listed && <ListingShareButton listing={detail} />}
      actionBar={<ListingActionBar listing={listing} detail={detail} />}
    >
      {detail && <ListingNotice listing={detail} />}
      <ListingFacts listing={listing} detail={detail} />
      {detail ? <ListingAbout listing={detail} /> : <ListingAboutPlaceholder />}
    </CoverScreen>
  );
}
