import { useTranslation } from 'react-i18next';

import { ShootForm } from '@/components/shoots/shoot-form';
import { ShootSkeleton } from '@/components/shoots/shoot-skeleton';
import { QueryScreen } from '@/components/ui/query-screen';
import { useCreationId } from '@/hooks/forms/use-creation-id';
import { useShoot } from '@/hooks/shoots/use-shoots';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ShootEditorScreen({ navigation, route }: ScreenProps<'ShootEditor'>) {
  const newShootId = useCreationId();
  if (route.params.shootId) return <SavedShootEditor shootId={route.params.shootId} />;
  return (
    <ShootForm
      shootId={newShootId}
      onSaved={() => navigation.replace('Shoot', { shootId: newShootId })}
    />
  );
}

function SavedShootEditor({ shootId }: { shootId: string }) {
  const { t } = useTranslation();
  const query = useShoot(shootId);
  return (
    <QueryScreen title={t('shoots.editShoot')} query={query} skeleton={<ShootSkeleton />}>
      {(shoot) => <ShootForm shootId={shootId} savedShoot={shoot} />}
    </QueryScreen>
  );
}
