import { CallLoadError } from '@/components/calls/call-load-error';
import { NextCallCard } from '@/components/calls/next-call-card';
import { NextDayCard } from '@/components/calls/next-day-card';
import { UnsentDayList } from '@/components/calls/unsent-day-list';
import { SkeletonBlock, SkeletonPulse } from '@/components/ui/skeleton';
import { useCallDays } from '@/hooks/calls/use-calls';
import { useCurrentTime } from '@/hooks/calls/use-current-time';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { hasUnsentCalls, selectNextDay } from '@/lib/calls/call-selection';
import { canEditShootContent } from '@/lib/shoots/permissions';

function EditorCallOverview({ shoot }: { shoot: ShootDetail }) {
  const query = useCallDays(shoot.id);
  const now = useCurrentTime();
  if (query.isLoading) {
    return (
      <SkeletonPulse>
        <SkeletonBlock className="h-[168px] rounded-card" />
      </SkeletonPulse>
    );
  }
  if (!query.data) return <CallLoadError query={query} />;

  const nextDay = selectNextDay(query.data, now);
  const unsentDays = query.data.filter((day) => hasUnsentCalls(day, now));
  return (
    <>
      {nextDay && <NextDayCard shoot={shoot} day={nextDay} />}
      <UnsentDayList shootId={shoot.id} days={unsentDays} />
    </>
  );
}

export function CallOverview({ shoot }: { shoot: ShootDetail }) {
  return canEditShootContent(shoot) ? (
    <EditorCallOverview shoot={shoot} />
  ) : (
    <NextCallCard shootId={shoot.id} />
  );
}
