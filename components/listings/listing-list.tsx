import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingCard } from '@/components/listings/listing-card';
import { ListingCardsSkeleton } from '@/components/listings/listing-skeletons';
import { ListingsEmptyState } from '@/components/listings/listings-empty-state';
import { QueryList } from '@/components/ui/query-list';
import { SkeletonPulse } from '@/components/ui/skeleton';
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
  const listRef = useRef<FlashListRef<ListingSummary>>(null);
  const isShowingPreviousResults = query.isPlaceholderData;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, sort]);

  return (
    <View
      aria-busy={isShowingPreviousResults}
      className="flex-1"
      style={{ opacity: isShowingPreviousResults ? 0.6 : 1 }}
    >
      <QueryList
        ref={listRef}
        query={query}
        items={query.data}
        hasBanner={false}
        header={
          sort !== DEFAULT_SORT && query.data?.length ? (
            <Text variant="overline" color="content-muted" className="pb-2">
              {t(`listings.sorts.${sort}`)}
            </Text>
          ) : undefined
        }
        renderItem={(listing) => <ListingCard listing={listing} />}
        skeleton={<ListingCardsSkeleton />}
        empty={
          isShowingPreviousResults ? (
            <SkeletonPulse>
              <ListingCardsSkeleton />
            </SkeletonPulse>
          ) : (
            <ListingsEmptyState filters={filters} />
          )
        }
      />
    </View>
  );
}
