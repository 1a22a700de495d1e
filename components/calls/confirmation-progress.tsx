import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RemindButton } from '@/components/calls/remind-button';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useCurrentTime } from '@/hooks/calls/use-current-time';
import type { CallDay, CallProgress } from '@/lib/api/generated/api.schemas';
import { countRemindableMembers } from '@/lib/calls/call-selection';

export function ConfirmationBar({ progress }: { progress: CallProgress }) {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t('calls.roster.title')}
      progress={progress.confirmed_count / Math.max(1, progress.called_count)}
      color="success"
    />
  );
}

interface ConfirmationCountProps {
  progress: CallProgress;
  isLarge?: boolean;
}

export function ConfirmationCount({ progress, isLarge }: ConfirmationCountProps) {
  const { t } = useTranslation();
  const { confirmed_count: count, called_count: total } = progress;
  return (
    <Text variant={isLarge ? 'title' : 'small-strong'} className="shrink">
      {t('calls.progress.fraction', { confirmed: count, total })}{' '}
      <Text variant={isLarge ? 'title' : 'small'}>{t('calls.progress.confirmed', { count })}</Text>
    </Text>
  );
}

/** "28 of 35 confirmed", which opens the roster, and Remind. */
export function ConfirmationProgress({ shootId, day }: { shootId: string; day: CallDay }) {
  const navigation = useNavigation();
  const remindableCount = countRemindableMembers(day, useCurrentTime());
  const { date, progress } = day;
  if (!progress) return null;

  return (
    <View className="gap-2.5">
      <ConfirmationBar progress={progress} />
      <View className="flex-row items-center gap-3">
        <Pressable
          role="button"
          onPress={() => navigation.navigate('CallRoster', { shootId, date })}
          className="min-h-11 flex-1 flex-row items-center gap-1 active:opacity-60"
        >
          <ConfirmationCount progress={progress} />
          <Icon name="chevron-forward" size={16} color="content-muted" />
        </Pressable>
        {remindableCount > 0 && (
          <RemindButton key={date} shootId={shootId} date={date} memberCount={remindableCount} />
        )}
      </View>
    </View>
  );
}
