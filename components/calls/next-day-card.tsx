import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { CallTime } from '@/components/calls/call-time';
import { ConfirmationProgress } from '@/components/calls/confirmation-progress';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { CallDay, ShootDetail } from '@/lib/api/generated/api.schemas';
import { formatRelativeDay, formatShootDay } from '@/lib/calls/call-labels';
import { formatShortDay } from '@/lib/format/days';
import { joinDetails } from '@/lib/format/text';

export function NextDayCard({ shoot, day }: { shoot: ShootDetail; day: CallDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date } = day;
  const slot = day.general_slot ?? day.first_slot;
  if (!slot) return null;
  const dateLabel = formatRelativeDay(date, shoot.time_zone) ?? formatShortDay(date);

  return (
    <Card className="gap-2.5">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Shoot', { shootId: shoot.id, tab: 'schedule', date })}
        className="gap-1 active:opacity-60"
      >
        <Text variant="overline" color="content-muted">
          {joinDetails(dateLabel, formatShootDay(day.shoot_day))}
        </Text>
        <CallTime slot={slot}>
          <Text variant="body-strong">
            {t(day.general_slot ? 'calls.generalCall' : 'calls.firstCall')}
          </Text>
          <Text variant="small" color="content-muted" numberOfLines={3}>
            {slot.location ?? t('calls.noLocation')}
          </Text>
        </CallTime>
      </Pressable>
      <ConfirmationProgress shootId={shoot.id} day={day} />
    </Card>
  );
}
