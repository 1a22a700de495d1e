import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PositionCard } from '@/components/positions/position-card';
import { PositionsSkeleton } from '@/components/positions/positions-skeleton';
import { UnlistedNotice } from '@/components/positions/unlisted-notice';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { useExpandedPositions } from '@/hooks/positions/use-expanded-positions';
import { usePositions } from '@/hooks/positions/use-positions';
import { useCombinedRefetch } from '@/hooks/query/use-combined-refetch';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { buildShootKey } from '@/lib/query/query-keys';
import { canRecruitCrew } from '@/lib/shoots/permissions';

export function PositionsTab({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A pull also refreshes the applicants of expanded positions.
  const query = useCombinedRefetch(usePositions(shoot.id), [buildShootKey(shoot.id)]);
  const { expandedIds, togglePosition } = useExpandedPositions(query.data);
  const canManage = canRecruitCrew(shoot);
  const addAction = {
    label: t('positions.list.add'),
    onPress: () => navigation.navigate('PositionEditor', { shootId: shoot.id }),
  };

  return (
    <QueryList
      query={query}
      items={query.data}
      header={canManage && query.data?.length ? <UnlistedNotice shoot={shoot} /> : undefined}
      renderItem={(position) => (
        <PositionCard
          shoot={shoot}
          position={position}
          isExpanded={expandedIds.includes(position.id)}
          onToggle={() => togglePosition(position.id)}
        />
      )}
      skeleton={<PositionsSkeleton />}
      empty={
        <EmptyState
          icon="briefcase-outline"
          title={t('positions.list.emptyTitle')}
          message={t(
            canManage ? 'positions.list.ownerEmptyMessage' : 'positions.list.emptyMessage',
          )}
          action={canManage ? addAction : undefined}
        />
      }
    />
  );
}
