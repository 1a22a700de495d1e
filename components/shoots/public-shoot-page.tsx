import { useTranslation } from 'react-i18next';

import { PublicPositionList } from '@/components/positions/public-position-list';
import { ShootAbout } from '@/components/shoots/shoot-about';
import { ShootCoverScreen } from '@/components/shoots/shoot-cover-screen';
import { Notice } from '@/components/ui/notice';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import type { ShootTab } from '@/lib/navigation/routes';

const CREW_ONLY_TABS: ShootTab[] = ['crew', 'schedule', 'documents'];

interface PublicShootPageProps {
  shoot: ShootDetail;
  /** The tab of an old notification, or the one that was open when the user was removed. */
  requestedTab: ShootTab | undefined;
}

export function PublicShootPage({ shoot, requestedTab = 'overview' }: PublicShootPageProps) {
  const { t } = useTranslation();
  return (
    <ShootCoverScreen shoot={shoot}>
      {CREW_ONLY_TABS.includes(requestedTab) && (
        <Notice icon="lock-closed-outline" message={t('shoots.crewOnly')} />
      )}
      <ShootAbout shoot={shoot} />
      <PublicPositionList shoot={shoot} />
    </ShootCoverScreen>
  );
}
