import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCallDelivery } from '@/hooks/calls/use-call-mutations';
import type { CallProgress } from '@/lib/api/generated/api.schemas';
import { formatShortDay } from '@/lib/format/days';
import { joinDetails } from '@/lib/format/text';

interface UnsentCallNoticeProps {
  shootId: string;
  date: string;
  progress: CallProgress;
}

export function UnsentCallNotice({ shootId, date, progress }: UnsentCallNoticeProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useCallDelivery(shootId, date, 'send');
  const dateLabel = formatShortDay(date);
  return (
    <View
      aria-live="polite"
      className="flex-row flex-wrap items-center gap-x-3 gap-y-2 rounded-card bg-accent-soft px-3.5 py-3"
    >
      {/* The text takes the free width, so the button grows only on a line of its own. */}
      <View className="shrink grow-[99] basis-48">
        <Text variant="body-strong" color="accent-content">
          {t(progress.sent_at === null ? 'calls.unsent.neverSent' : 'calls.unsent.changed')}
        </Text>
        <Text variant="small" color="accent-content">
          {joinDetails(dateLabel, t('calls.unsent.count', { count: progress.unsent_count }))}
        </Text>
      </View>
      <Button
        label={t('calls.send.action')}
        accessibilityLabel={`${t('calls.send.action')}, ${dateLabel}`}
        isCompact
        isLoading={isPending}
        onPress={mutate}
        className="grow"
      />
    </View>
  );
}
