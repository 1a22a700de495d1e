import { useTranslation } from 'react-i18next';

import { Roster, RosterSkeleton } from '@/components/calls/roster';
import { QueryScreen } from '@/components/ui/query-screen';
import { useShoot } from '@/hooks/shoots/use-shoots';
import type { ScreenProps } from '@/lib/navigation/routes';

export function CallRosterScreen({ route }: ScreenProps<'CallRoster'>) {
  const { t } = useTranslation();
  const query = useShoot(route.params.shootId);
  return (
    <QueryScreen title={t('calls.roster.title')} query={query} skeleton={<RosterSkeleton />}>
      {(shoot) => <Roster shoot={shoot} date={route.params.date} />}
    </QueryScreen>
  );
}
