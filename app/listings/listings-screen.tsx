import { useTranslation } from 'react-i18next';

import { ListingFilterChips } from '@/components/listings/listing-filter-chips';
import { ListingList } from '@/components/listings/listing-list';
import { ListingSearchBar } from '@/components/listings/listing-search-bar';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { QueryBanner } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useListings } from '@/hooks/listings/use-listings';
import { useFilterStore } from '@/lib/listings/filter-store';

export function ListingsScreen() {
  const { t } = useTranslation();
  const filters = useFilterStore((state) => state.filters);
  const sort = useFilterStore((state) => state.sort);
  const query = useListings(filters, sort);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Listings')} actions={<NotificationBell />} />
      <QueryBanner query={query} className="mx-4 mb-2 mt-1" />
      <ListingSearchBar sort={sort} />
      <ListingFilterChips filters={filters} />
      <ListingList query={query} filters={filters} sort={sort} />
    </Screen>
  );
}
