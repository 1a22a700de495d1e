import { Card } from '@/components/ui/card';
import { SkeletonBlock, SkeletonRow } from '@/components/ui/skeleton';

export function UserCardsSkeleton() {
  return Array.from({ length: 2 }, (_, index) => (
    <Card key={index} className="mb-3 pt-0.5">
      <SkeletonRow leadingClassName="size-14 rounded-full" />
      <SkeletonBlock className="h-3" />
      <SkeletonBlock className="mt-3 h-5 w-20" />
    </Card>
  ));
}
