import { View } from 'react-native';

import { QueryView, type QueryViewProps } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

/** For a screen whose header needs the data: until it loads, `title` heads the query's state. */
export function QueryScreen<Data>({ title, ...props }: QueryViewProps<Data> & { title: string }) {
  if (props.query.data !== undefined) return props.children(props.query.data);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <View className="px-4 pt-1">
        <QueryView {...props} />
      </View>
    </Screen>
  );
}
