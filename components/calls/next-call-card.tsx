import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CallCard } from '@/components/calls/call-card';
import { CallLoadError } from '@/components/calls/call-load-error';
import { useUpcomingCalls } from '@/hooks/calls/use-calls';
import { useCurrentTime } from '@/hooks/calls/use-current-time';
import { formatCallDay } from '@/lib/calls/call-labels';
import { selectNextCall } from '@/lib/calls/call-selection';
import { joinDetails } from '@/lib/format/text';

/** The user's next call on the shoot `shootId`, or across all shoots. */
export function NextCallCard({ shootId }: { shootId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useUpcomingCalls();
  const now = useCurrentTime();
  if (!query.data) return <CallLoadError query={query} />;

  const calls = query.data.filter((call) => shootId === undefined || call.shoot_id === shootId);
  const call = selectNextCall(calls, now);
  if (!call) return null;
  return (
    <CallCard
      call={call}
      heading={joinDetails(t('calls.nextCall'), formatCallDay(call))}
      canConfirm
      onPress={() =>
        navigation.navigate('Shoot', { shootId: call.shoot_id, tab: 'schedule', date: call.date })
      }
    />
  );
}
