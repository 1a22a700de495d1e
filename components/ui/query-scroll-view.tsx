import { RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryBanner, QueryView, type QueryViewProps } from '@/components/ui/query-view';
import { SCREEN_PADDING } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/query/use-pull-to-refresh';

/** A padded, scrolling QueryView with pull to refresh and the offline banner. */
export function QueryScrollView<Data>(props: QueryViewProps<Data>) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(props.query.refetch);
  return (
    <>
      <QueryBanner query={props.query} className="mx-4 mb-1 mt-2" />
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={{
          gap: 12,
          padding: SCREEN_PADDING,
          paddingTop: 12,
          paddingBottom: insets.bottom + SCREEN_PADDING,
        }}
      >
        <QueryView {...props} />
      </ScrollView>
    </>
  );
}
