import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SkeletonBlock } from '@/components/ui/skeleton';

export function UserCardsSkeleton() {
  return Array.from({ length: 2 }, (_, index) => (
    <Card key={index} className="mb-3 gap-3">
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="size-14 rounded-full" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-4 w-3/5" />
          <SkeletonBlock className="h-3 w-2/5" />
        </View>
      </View>
      <SkeletonBlock className="h-3" />
      <SkeletonBlock className="h-5 w-20" />
    </Card>
  ));
}
