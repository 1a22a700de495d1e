import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Stat } from '@/components/ui/stat';
import { useDocuments } from '@/hooks/documents/use-documents';
import { usePositions } from '@/hooks/positions/use-positions';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';

export function ShootStats({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stats = [
    { tab: 'crew', count: shoot.member_count },
    {
      tab: 'positions',
      count: usePositions(shoot.id).data?.filter(({ status }) => status === 'open').length,
    },
    { tab: 'documents', count: useDocuments(shoot.id).data?.length },
  ] as const;

  return (
    <Card className="flex-row px-1">
      {stats.map(({ tab, count }) => (
        <Stat
          key={tab}
          count={count}
          label={t(`shoots.stats.${tab}`, { count: count ?? 0 })}
          onPress={() => navigation.navigate('Shoot', { shootId: shoot.id, tab })}
        />
      ))}
    </Card>
  );
}
