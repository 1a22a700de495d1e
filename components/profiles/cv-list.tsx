import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { LinkButton } from '@/components/ui/link-button';
import type { CvItem } from '@/lib/profiles/cv-items';

const COLLAPSED_ROW_COUNT = 5;

interface CvListProps {
  items: CvItem[];
  renderItem: (item: CvItem) => ReactNode;
}

/** Starts collapsed, so that a long CV leaves the gallery within reach. */
export function CvList({ items, renderItem }: CvListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <RowGroup>
      {visibleItems.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {items.length > COLLAPSED_ROW_COUNT && (
        <LinkButton
          label={
            isExpanded
              ? t('profiles.cv.showFewer')
              : t('profiles.cv.showAll', { total: items.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}
