import type { ListingDetail, ListingSummary } from '@/lib/api/generated/api.schemas';

/** A screen shows the cached card of a listing until its detail has loaded. */
export type Listing = ListingSummary | ListingDetail;

export interface ListingContent {
  listing: Listing;
  /** Undefined while only the card is known. */
  detail: ListingDetail | undefined;
}

export function isListingDetail(listing: Listing): listing is ListingDetail {
  return 'description' in listing;
}
