import { useTranslation } from 'react-i18next';

import { ControlCentre } from '@/components/shoots/control-centre';
import { PublicShootPage } from '@/components/shoots/public-shoot-page';
import { ShootSkeleton } from '@/components/shoots/shoot-skeleton';
import { QueryScreen } from '@/components/ui/query-screen';
import { useShoot } from '@/hooks/shoots/use-shoots';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ShootScreen({ navigation, route }: ScreenProps<'Shoot'>) {
  const { t } = useTranslation();
  const query = useShoot(route.params.shootId);
  return (
    <QueryScreen title={t('shoots.title')} query={query} skeleton={<ShootSkeleton />}>
      {(shoot) =>
        shoot.viewer_role === 'visitor' ? (
          <PublicShootPage shoot={shoot} requestedTab={route.params.tab} />
        ) : (
          <ControlCentre
            key={shoot.id}
            shoot={shoot}
            tab={route.params.tab}
            onTabChange={(tab) => navigation.setParams({ tab })}
          />
        )
      }
    </QueryScreen>
  );
}
