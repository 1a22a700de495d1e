import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/settings/settings-row';
import { RowGroup } from '@/components/ui/card';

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
        <SettingsRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`accounts.deletion.${key}.title`)}
          subtitle={t(`accounts.deletion.${key}.text`)}
        />
      ))}
    </RowGroup>
  );
}
