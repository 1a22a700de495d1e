import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RemindButton } from '@/components/calls/remind-button';
import { RosterRow } from '@/components/calls/roster-row';
import { RosterSummary } from '@/components/calls/roster-summary';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { ActionBar, Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionSkeleton } from '@/components/ui/section-skeleton';
import { SectionedRow } from '@/components/ui/sectioned-row';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { useCallRoster } from '@/hooks/calls/use-calls';
import { useCurrentTime } from '@/hooks/calls/use-current-time';
import { useShootRoom } from '@/hooks/realtime/use-socket';
import type { RosterMember, ShootDetail } from '@/lib/api/generated/api.schemas';
import { formatShootDay } from '@/lib/calls/call-labels';
import { countRemindableMembers } from '@/lib/calls/call-selection';
import { formatShortDay } from '@/lib/format/days';
import { joinDetails } from '@/lib/format/text';

export function RosterSkeleton() {
  return (
    <>
      <SkeletonBlock className="h-24 rounded-card" />
      <SectionSkeleton rowCount={5} leadingClassName="size-11 rounded-full" />
    </>
  );
}

export function Roster({ shoot, date }: { shoot: ShootDetail; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCallRoster(shoot.id, date);
  const now = useCurrentTime();
  useShootRoom(shoot.id);
  const { day, members = [] } = query.data ?? {};
  const remindableCount = day ? countRemindableMembers(day, now) : 0;

  function getSectionTitle({ status }: RosterMember): string {
    const memberCount = members.filter((member) => member.status === status).length;
    return joinDetails(t(`calls.roster.statuses.${status}`), String(memberCount));
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('calls.roster.title')}
        subtitle={joinDetails(formatShortDay(date), day && formatShootDay(day.shoot_day))}
      />
      <QueryList
        query={query}
        items={members}
        header={
          day && members.length > 0 ? <RosterSummary shootId={shoot.id} day={day} /> : undefined
        }
        renderItem={(member, index) => (
          <SectionedRow items={members} index={index} getSectionTitle={getSectionTitle}>
            <RosterRow member={member} shootTitle={shoot.title} date={date} />
          </SectionedRow>
        )}
        skeleton={<RosterSkeleton />}
        empty={
          <EmptyState
            icon="alarm-outline"
            title={t('calls.roster.emptyTitle')}
            message={t('calls.roster.emptyMessage')}
            action={{
              label: t('schedule.empty.action'),
              onPress: () =>
                navigation.navigate('ScheduleEntryEditor', { shootId: shoot.id, date }),
            }}
          />
        }
      />
      {remindableCount > 0 && (
        <ActionBar>
          <RemindButton shootId={shoot.id} date={date} memberCount={remindableCount} isPrimary />
        </ActionBar>
      )}
    </Screen>
  );
}
