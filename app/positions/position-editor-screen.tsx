import { useTranslation } from 'react-i18next';

import { PositionForm } from '@/components/positions/position-form';
import { PositionsSkeleton } from '@/components/positions/positions-skeleton';
import { QueryScreen } from '@/components/ui/query-screen';
import { usePositions } from '@/hooks/positions/use-positions';
import { useShoot } from '@/hooks/shoots/use-shoots';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import type { ScreenProps } from '@/lib/navigation/routes';

export function PositionEditorScreen({ route }: ScreenProps<'PositionEditor'>) {
  const { t } = useTranslation();
  const { shootId, positionId } = route.params;
  const query = useShoot(shootId);
  return (
    <QueryScreen
      title={t(positionId ? 'positions.editPosition' : 'positions.newPosition')}
      query={query}
      skeleton={<PositionsSkeleton />}
    >
      {(shoot) =>
        positionId ? (
          <SavedPositionEditor shoot={shoot} positionId={positionId} />
        ) : (
          <PositionForm shoot={shoot} />
        )
      }
    </QueryScreen>
  );
}

function SavedPositionEditor({ shoot, positionId }: { shoot: ShootDetail; positionId: string }) {
  const { t } = useTranslation();
  const query = usePositions(shoot.id);
  return (
    <QueryScreen title={t('positions.editPosition')} query={query} skeleton={<PositionsSkeleton />}>
      {(positions) => (
        <PositionForm shoot={shoot} savedPosition={positions.find(({ id }) => id === positionId)} />
      )}
    </QueryScreen>
  );
}
