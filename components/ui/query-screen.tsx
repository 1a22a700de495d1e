import { View } from 'react-native';

import { QueryView, type QueryViewProps } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

/** For a screen whose header needs the data: until it loads, the query's state has a Back button. */
export function QueryScreen<Data>(props: QueryViewProps<Data>) {
  if (props.query.data !== undefined) return props.children(props.query.data);
  return (
    <Screen>
      <ScreenHeader />
      <View className="px-4 pt-1">
        <QueryView {...props} />
      </View>
    </Screen>
  );
}
