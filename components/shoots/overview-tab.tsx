import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CallOverview } from '@/components/calls/call-overview';
import { ShootAbout } from '@/components/shoots/shoot-about';
import { ShootScrollView } from '@/components/shoots/shoot-scroll-view';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ActionBar } from '@/components/ui/screen';
import { Stat } from '@/components/ui/stat';
import { useShootTransition } from '@/hooks/shoots/use-shoot-transition';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { canManageShoot } from '@/lib/shoots/permissions';

const STATUS_NOTICES = {
  draft: { icon: 'eye-off-outline', tone: 'accent' },
  wrapped: { icon: 'film-outline', tone: 'success' },
  archived: { icon: 'archive-outline', tone: 'neutral' },
} as const;

export function OverviewTab({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftTransition = shoot.has_ended ? 'wrap' : 'publish';
  const { requestTransition, isPending } = useShootTransition(shoot, draftTransition);

  return (
    <>
      <ShootScrollView shootId={shoot.id}>
        {shoot.status !== 'published' && (
          <Notice
            {...STATUS_NOTICES[shoot.status]}
            message={t(`shoots.statusNotices.${shoot.status}`)}
          />
        )}
        <CallOverview shoot={shoot} />
        <Card className="flex-row">
          <Stat
            count={shoot.member_count}
            label={t('shoots.tabs.crew')}
            onPress={() => navigation.navigate('Shoot', { shootId: shoot.id, tab: 'crew' })}
          />
        </Card>
        <ShootAbout shoot={shoot} />
      </ShootScrollView>
      {shoot.status === 'draft' && canManageShoot(shoot) && (
        <ActionBar>
          <Button
            label={t(`shoots.${draftTransition}.action`)}
            isLoading={isPending}
            onPress={requestTransition}
          />
        </ActionBar>
      )}
    </>
  );
}
