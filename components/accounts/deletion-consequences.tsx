import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';

const CONSEQUENCES = [
  { key: 'deleted', icon: 'trash-outline', tone: 'danger' },
  { key: 'archived', icon: 'archive-outline', tone: 'accent' },
  { key: 'kept', icon: 'documents-outline', tone: 'info' },
] as const;

export function DeletionConsequences() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {CONSEQUENCES.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          leading={<IconTile icon={icon} tone={tone} size={36} />}
          title={t(`accounts.deletion.${key}.title`)}
          subtitle={t(`accounts.deletion.${key}.text`)}
        />
      ))}
    </RowGroup>
  );
}
