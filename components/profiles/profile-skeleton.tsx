import { View } from 'react-native';

import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';

export function ProfileSkeleton() {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-4">
        <SkeletonBlock className="size-[76px] rounded-full" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-5 w-3/5" />
          <SkeletonBlock className="h-3.5 w-2/5" />
        </View>
      </View>
      <SkeletonBlock className="h-3.5" />
      <SkeletonBlock className="h-11 w-4/5" />
      <SkeletonBlock className="aspect-video rounded-card" />
      <SkeletonRows rowCount={2} leadingClassName="size-[52px] rounded-thumbnail" />
    </View>
  );
}
