import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmationBar, ConfirmationCount } from '@/components/calls/confirmation-progress';
import { UnsentCallNotice } from '@/components/calls/unsent-call-notice';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useCurrentTime } from '@/hooks/calls/use-current-time';
import type { CallDay } from '@/lib/api/generated/api.schemas';
import { hasUnsentCalls } from '@/lib/calls/call-selection';
import { formatTimestamp } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';

export function RosterSummary({ shootId, day }: { shootId: string; day: CallDay }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { progress } = day;
  if (!progress) return null;
  const { sent_at: sentAt, reminded_at: remindedAt } = progress;

  return (
    <View className="gap-3">
      <Card className="gap-2.5">
        <ConfirmationCount progress={progress} isLarge />
        <ConfirmationBar progress={progress} />
        {sentAt !== null && (
          <Text variant="small" color="content-muted">
            {joinDetails(
              t('calls.roster.sentAt', { time: formatTimestamp(sentAt) }),
              remindedAt && t('calls.roster.remindedAt', { time: formatTimestamp(remindedAt) }),
            )}
          </Text>
        )}
      </Card>
      {hasUnsentCalls(day, now) && (
        <UnsentCallNotice shootId={shootId} date={day.date} progress={progress} />
      )}
    </View>
  );
}
