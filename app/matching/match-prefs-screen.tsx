import { useTranslation } from 'react-i18next';

import { MatchPrefsForm } from '@/components/matching/match-prefs-form';
import { QueryScreen } from '@/components/ui/query-screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useMatchPrefs } from '@/hooks/matching/use-match-prefs';

export function MatchPrefsScreen() {
  const { t } = useTranslation();
  const query = useMatchPrefs();
  return (
    <QueryScreen title={t('matching.title')} query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {(prefs) => <MatchPrefsForm prefs={prefs} />}
    </QueryScreen>
  );
}
