import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailVerificationNotice } from '@/components/accounts/email-verification-notice';
import { NextCallCard } from '@/components/calls/next-call-card';
import { JoinByLinkButton } from '@/components/invites/join-by-link-button';
import { ShootRow } from '@/components/shoots/shoot-row';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { SectionSkeleton } from '@/components/ui/section-skeleton';
import { SectionedRow } from '@/components/ui/sectioned-row';
import { useCombinedRefetch } from '@/hooks/query/use-combined-refetch';
import { useMyShoots } from '@/hooks/shoots/use-shoots';
import type { MyShoot } from '@/lib/api/generated/api.schemas';
import { queryKeys } from '@/lib/query/query-keys';
import { isShootActive } from '@/lib/shoots/permissions';

export function MyShootList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCombinedRefetch(useMyShoots(), [queryKeys.myShoots, queryKeys.myCalls]);
  const getSectionTitle = (shoot: MyShoot) =>
    isShootActive(shoot) ? t('shoots.list.current') : t(`shoots.statuses.${shoot.status}`);

  return (
    <QueryList
      query={query}
      items={query.data}
      header={
        <View className="gap-3">
          <NextCallCard />
          <EmailVerificationNotice />
        </View>
      }
      renderItem={(shoot, index, shoots) => (
        <SectionedRow items={shoots} index={index} getSectionTitle={getSectionTitle}>
          <ShootRow shoot={shoot} />
        </SectionedRow>
      )}
      footer={<JoinByLinkButton />}
      skeleton={<SectionSkeleton leadingClassName="size-[52px] rounded-thumbnail" />}
      empty={
        <EmptyState
          icon="videocam-outline"
          title={t('shoots.list.emptyTitle')}
          message={t('shoots.list.emptyMessage')}
          action={{
            label: t('shoots.newShoot'),
            onPress: () => navigation.navigate('ShootEditor', {}),
          }}
        />
      }
    />
  );
}
