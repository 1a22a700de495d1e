import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CallOverview } from '@/components/calls/call-overview';
import { OverviewHeaderAction } from '@/components/shoots/overview-header-action';
import { ShootAbout } from '@/components/shoots/shoot-about';
import { ShootCoverScreen } from '@/components/shoots/shoot-cover-screen';
import { ShootStats } from '@/components/shoots/shoot-stats';
import { ShootTaskList } from '@/components/shoots/shoot-task-list';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ActionBar } from '@/components/ui/screen';
import { useShootTransition } from '@/hooks/shoots/use-shoot-transition';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { canManageShoot } from '@/lib/shoots/permissions';

const STATUS_NOTICES = {
  draft: { icon: 'eye-off-outline', tone: 'accent' },
  wrapped: { icon: 'film-outline', tone: 'success' },
  archived: { icon: 'archive-outline', tone: 'neutral' },
} as const;

export function OverviewTab({ shoot, tabStrip }: { shoot: ShootDetail; tabStrip: ReactNode }) {
  const { t } = useTranslation();
  const draftTransition = shoot.has_ended ? 'wrap' : 'publish';
  const { requestTransition, isPending } = useShootTransition(shoot, draftTransition);

  return (
    <ShootCoverScreen
      shoot={shoot}
      actions={<OverviewHeaderAction shoot={shoot} />}
      tabStrip={tabStrip}
      actionBar={
        shoot.status === 'draft' &&
        canManageShoot(shoot) && (
          <ActionBar>
            <Button
              label={t(`shoots.${draftTransition}.action`)}
              isLoading={isPending}
              onPress={requestTransition}
            />
          </ActionBar>
        )
      }
    >
      {shoot.status !== 'published' && (
        <Notice
          {...STATUS_NOTICES[shoot.status]}
          message={t(`shoots.statusNotices.${shoot.status}`)}
        />
      )}
      <CallOverview shoot={shoot} />
      <ShootStats shoot={shoot} />
      <ShootTaskList shoot={shoot} />
      <ShootAbout shoot={shoot} />
    </ShootCoverScreen>
  );
}
