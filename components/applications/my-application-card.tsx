import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApplicationBadge } from '@/components/applications/application-badge';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useApplicationTransition } from '@/hooks/applications/use-application-transition';
import type { MyApplication } from '@/lib/api/generated/api.schemas';
import { getApplicationState } from '@/lib/applications/application-state';
import { formatDateRange, formatRelativeTime } from '@/lib/format/dates';
import { formatDayRate } from '@/lib/format/money';
import { isShootActive } from '@/lib/shoots/permissions';

export function MyApplicationCard({ application }: { application: MyApplication }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position, shoot, overlapping_shoot_title: overlappingTitle } = application;
  const withdrawal = useApplicationTransition(
    { applicationId: application.id, shootId: shoot.id, name: shoot.title },
    'withdraw',
  );
  const state = getApplicationState(application, position);
  const isActive = (state === 'pending' || state === 'accepted') && isShootActive(shoot);
  const canWithdraw = application.status === 'pending' && isShootActive(shoot);

  function openTarget(): void {
    if (state === 'accepted') navigation.navigate('Shoot', { shootId: shoot.id });
    else navigation.navigate('Listing', { positionId: position.id });
  }

  return (
    <Card className="mb-3 py-0">
      <ListRow
        title={position.title}
        subtitle={`${shoot.title}\n${formatDateRange(shoot.start_date, shoot.end_date)}`}
        leading={
          <Cover
            id={shoot.id}
            genre={shoot.genre}
            url={shoot.cover_thumbnail_url}
            className="size-[52px] rounded-thumbnail"
          />
        }
        onPress={openTarget}
      />
      {isActive && overlappingTitle !== null && (
        <Notice
          icon="warning-outline"
          message={t('applications.mine.overlap', { title: overlappingTitle })}
          className="mb-3"
        />
      )}
      <Divider />
      <View className="flex-row items-center gap-3 py-3">
        <View className="flex-1 items-start gap-1">
          <ApplicationBadge state={state} />
          <Text variant="small" color="content-muted">
            {t(`applications.mine.stateNotes.${state}`, {
              time: formatRelativeTime(application.created_at),
              rate: formatDayRate(position),
              context: canWithdraw ? 'withdrawable' : undefined,
            })}
          </Text>
        </View>
        {canWithdraw && (
          <Button
            isCompact
            variant="secondary"
            label={t('applications.withdraw.action')}
            accessibilityLabel={t('applications.withdraw.label', {
              position: position.title,
              shoot: shoot.title,
            })}
            isLoading={withdrawal.isPending}
            onPress={withdrawal.requestTransition}
          />
        )}
      </View>
    </Card>
  );
}
