import { View } from 'react-native';

import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';

export function ShootSkeleton() {
  return (
    <View className="gap-3">
      <SkeletonBlock className="h-36 rounded-card" />
      <SkeletonRows rowCount={2} />
      <SkeletonBlock className="mt-2 h-5 w-2/5" />
      <SkeletonBlock className="h-3.5" />
      <SkeletonBlock className="h-3.5 w-4/5" />
    </View>
  );
}
