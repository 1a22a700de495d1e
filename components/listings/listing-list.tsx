import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ListingCard } from '@/components/listings/listing-card';
import { ListingCardsSkeleton } from '@/components/listings/listing-skeletons';
import { ListingsEmptyState } from '@/components/listings/listings-empty-state';
import { SearchResultList } from '@/components/ui/search-result-list';
import { Text } from '@/components/ui/text';
import type { ListingSort, ListingSummary } from '@/lib/api/generated/api.schemas';
import { DEFAULT_SORT, type ListingFilters } from '@/lib/listings/filter-store';

interface ListingListProps {
  query: UseInfiniteQueryResult<ListingSummary[]>;
  filters: ListingFilters;
  sort: ListingSort;
}

export function ListingList({ query, filters, sort }: ListingListProps) {
  const { t } = useTranslation();
  return (
    <SearchResultList
      query={query}
      searchParams={{ filters, sort }}
      header={
        sort !== DEFAULT_SORT && query.data?.length ? (
          <Text variant="overline" color="content-muted" className="pb-2">
            {t(`listings.sorts.${sort}`)}
          </Text>
        ) : undefined
      }
      renderItem={(listing) => <ListingCard listing={listing} />}
      skeleton={<ListingCardsSkeleton />}
      empty={<ListingsEmptyState filters={filters} />}
    />
  );
}
