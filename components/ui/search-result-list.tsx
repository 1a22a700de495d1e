import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { QueryList } from '@/components/ui/query-list';
import { SkeletonPulse } from '@/components/ui/skeleton';

interface SearchResultListProps<Item> {
  /** A query with useSearchQueryOptions. The screen places its QueryBanner above the filters. */
  query: UseInfiniteQueryResult<Item[]>;
  /** The list scrolls to its top when one of these values changes. */
  searchParams: object;
  renderItem: (item: Item) => ReactElement;
  skeleton: ReactNode;
  empty: ReactNode;
  header?: ReactElement;
}

/** A QueryList that dims the previous results while a new search loads. */
export function SearchResultList<Item extends { id: string }>({
  query,
  searchParams,
  skeleton,
  empty,
  ...listProps
}: SearchResultListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const searchKey = JSON.stringify(searchParams);
  const isLoading = query.isPlaceholderData;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  return (
    // A collapsable view would reparent the native list each time its opacity changes.
    <View
      collapsable={false}
      aria-busy={isLoading}
      className="flex-1"
      style={{ opacity: isLoading ? 0.6 : 1 }}
    >
      <QueryList
        {...listProps}
        ref={listRef}
        query={query}
        items={query.data}
        hasBanner={false}
        skeleton={skeleton}
        empty={isLoading ? <SkeletonPulse>{skeleton}</SkeletonPulse> : empty}
      />
    </View>
  );
}
