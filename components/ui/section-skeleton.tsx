import type { ComponentProps } from 'react';

import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';

/** The loading shape of a list of SectionedRow: a title, then rows. */
export function SectionSkeleton(props: ComponentProps<typeof SkeletonRows>) {
  return (
    <>
      <SkeletonBlock className="my-4 h-3 w-28" />
      <SkeletonRows {...props} />
    </>
  );
}
