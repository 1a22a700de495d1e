import type { ReactNode } from 'react';

import { CardSegment } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';

interface SectionedRowProps<Item> {
  /** The whole list, sorted so that the items of a section are consecutive. */
  items: Item[];
  index: number;
  getSectionTitle: (item: Item) => string;
  children: ReactNode;
}

/** A row of a virtualized list that is grouped into titled cards. */
export function SectionedRow<Item>({
  items,
  index,
  getSectionTitle,
  children,
}: SectionedRowProps<Item>) {
  const [previousTitle, title = '', nextTitle] = [
    items[index - 1],
    items[index],
    items[index + 1],
  ].map((item) => (item === undefined ? undefined : getSectionTitle(item)));
  return (
    <>
      {title !== previousTitle && <SectionHeader title={title} />}
      <CardSegment isFirst={title !== previousTitle} isLast={title !== nextTitle}>
        {children}
      </CardSegment>
    </>
  );
}
