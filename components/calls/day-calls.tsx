import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallCard } from '@/components/calls/call-card';
import { CallLoadError } from '@/components/calls/call-load-error';
import { ConfirmationProgress } from '@/components/calls/confirmation-progress';
import { UnsentCallNotice } from '@/components/calls/unsent-call-notice';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useCallDays } from '@/hooks/calls/use-calls';
import { useCurrentTime } from '@/hooks/calls/use-current-time';
import type { CallDay, ShootDetail } from '@/lib/api/generated/api.schemas';
import { formatSlot } from '@/lib/calls/call-labels';
import { hasPassed, hasUnsentCalls } from '@/lib/calls/call-selection';
import { formatTimestamp } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import { canEditShootContent } from '@/lib/shoots/permissions';

function OwnDayCall({ day, canConfirm }: { day: CallDay; canConfirm: boolean }) {
  const { t } = useTranslation();
  const { own_call: call, own_cancelled_slot: cancelledSlot } = day;

  if (call) {
    const change =
      call.changed_at && t('calls.changedAt', { time: formatTimestamp(call.changed_at) });
    const heading = joinDetails(t('calls.ownCall'), change);
    return <CallCard call={call} heading={heading} canConfirm={canConfirm} />;
  }
  if (cancelledSlot) {
    return (
      <Notice
        icon="close-circle-outline"
        tone="danger"
        title={t('calls.cancelled')}
        message={`${t('calls.was')} ${formatSlot(cancelledSlot)}`}
      />
    );
  }
  return <Notice icon="moon-outline" tone="neutral" message={t('calls.noCall')} />;
}

/** The top of a schedule day: the user's own call and, for editors, sending and confirmations. */
export function DayCalls({ shoot, date }: { shoot: ShootDetail; date: string }) {
  const query = useCallDays(shoot.id);
  const now = useCurrentTime();
  if (!query.data) return <CallLoadError query={query} />;

  const day = query.data.find((candidate) => candidate.date === date);
  if (!day) return null;
  const progress = canEditShootContent(shoot) ? day.progress : null;
  const canConfirm = shoot.status !== 'archived' && !hasPassed(day.ends_at, now);

  return (
    <View key={date} className="gap-3">
      {progress && hasUnsentCalls(day, now) && (
        <UnsentCallNotice shootId={shoot.id} date={date} progress={progress} />
      )}
      <OwnDayCall day={day} canConfirm={canConfirm} />
      {progress && (
        <Card className="pb-2.5 pt-4">
          <ConfirmationProgress shootId={shoot.id} day={day} />
        </Card>
      )}
    </View>
  );
}
