import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryBanner, type QueryState, QueryView } from '@/components/ui/query-view';
import { SCREEN_PADDING } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/query/use-pull-to-refresh';

interface QueryListProps<Item> {
  query: QueryState<unknown> & {
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
  };
  /** The data of `query`, after any filtering or grouping. */
  items: Item[] | undefined;
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement;
  skeleton: ReactNode;
  empty: ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  /** False if the screen places the QueryBanner itself. */
  hasBanner?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list with every query state, pull to refresh and paging. Rows are recycled. */
export function QueryList<Item extends { id: string }>({
  query,
  items = [],
  renderItem,
  skeleton,
  empty,
  header,
  footer,
  hasBanner = true,
  ref,
}: QueryListProps<Item>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(query.refetch);
  return (
    <>
      {hasBanner && <QueryBanner query={query} className="mx-4 mb-1 mt-2" />}
      <FlashList
        ref={ref}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => renderItem(item, index, items)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryView query={query} skeleton={skeleton}>
            {() => empty}
          </QueryView>
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator
              accessibilityLabel={t('common.loading')}
              color={refreshProps.tintColor}
              className="p-4"
            />
          ) : (
            footer
          )
        }
        onEndReached={() => {
          if (query.hasNextPage)
            void query.fetchNextPage?.({ cancelRefetch: !query.isFetchingNextPage });
        }}
        onEndReachedThreshold={1}
        refreshControl={<RefreshControl {...refreshProps} />}
        // Anchoring would keep a prepended row above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: SCREEN_PADDING,
          paddingTop: 8,
          paddingBottom: insets.bottom + SCREEN_PADDING,
        }}
      />
    </>
  );
}
