import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SkeletonBlock } from '@/components/ui/skeleton';

export function PositionsSkeleton() {
  return (
    <View className="gap-3 pt-1">
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-5 w-1/2" />
            <SkeletonBlock className="h-3 w-3/4" />
          </View>
          <SkeletonBlock className="h-6 w-20" />
        </Card>
      ))}
    </View>
  );
}
