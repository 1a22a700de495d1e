import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { CrewMember, ScheduleEntryDetail } from '@/lib/api/generated/api.schemas';
import { joinDetails } from '@/lib/format/text';
import { describeAudience } from '@/lib/schedule/audience';

export interface EntrySummaryProps {
  entry: ScheduleEntryDetail;
  crew: CrewMember[];
}

export function EntrySummary({ entry, crew }: EntrySummaryProps) {
  const { t } = useTranslation();
  const audience = describeAudience(entry.member_ids, crew);
  const [title, ...details] = (
    entry.location ? [entry.location, audience, entry.note] : [entry.note, audience]
  ).filter(Boolean);

  return (
    <View className="shrink grow flex-row gap-3 py-3">
      <View className="min-w-[52px]">
        <Text variant="heading" style={{ fontVariant: ['tabular-nums'] }}>
          {entry.call_time ?? '–'}
        </Text>
        {entry.is_next_day && (
          <Text variant="badge" color="info" aria-label={t('schedule.editor.nextDay')}>
            {t('schedule.nextDay')}
          </Text>
        )}
        {entry.is_call && (
          <Text variant="badge" color="accent-content">
            {t('schedule.call')}
          </Text>
        )}
      </View>
      <View className="flex-1">
        <Text variant="body-strong">{title}</Text>
        {details.length > 0 && (
          <Text variant="small" color="content-muted">
            {joinDetails(...details)}
          </Text>
        )}
      </View>
    </View>
  );
}
