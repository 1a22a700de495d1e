import { View } from 'react-native';

import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';

export function ScheduleSkeleton() {
  return (
    <View className="gap-3 pt-1">
      <View className="flex-row gap-2">
        {Array.from({ length: 6 }, (_, index) => (
          <SkeletonBlock key={index} className="h-[58px] flex-1 rounded-control" />
        ))}
      </View>
      <SkeletonBlock className="h-52 rounded-card" />
      <SkeletonBlock className="my-1 h-4 w-2/5" />
      <SkeletonRows rowCount={3} leadingClassName="h-5 w-12" />
    </View>
  );
}
