import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { SkeletonBlock, SkeletonRow } from '@/components/ui/skeleton';

export function ApplicationCardsSkeleton() {
  return Array.from({ length: 2 }, (_, index) => (
    <Card key={index} className="mb-3 pt-0">
      <SkeletonRow leadingClassName="size-[52px] rounded-thumbnail" />
      <Divider />
      <View className="gap-2 pt-3">
        <SkeletonBlock className="h-[22px] w-20" />
        <SkeletonBlock className="h-3 w-3/5" />
      </View>
    </Card>
  ));
}
