import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ApplicationCardsSkeleton } from '@/components/applications/application-cards-skeleton';
import { MyApplicationCard } from '@/components/applications/my-application-card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { useMyApplications } from '@/hooks/applications/use-applications';
import { useCombinedRefetch } from '@/hooks/query/use-combined-refetch';
import { queryKeys } from '@/lib/query/query-keys';

export function MyApplicationList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A pull also refreshes the pending count above the list.
  const query = useCombinedRefetch(useMyApplications(), [queryKeys.myApplications]);

  return (
    <QueryList
      query={query}
      items={query.data}
      renderItem={(application) => <MyApplicationCard application={application} />}
      skeleton={<ApplicationCardsSkeleton />}
      empty={
        <EmptyState
          icon="paper-plane-outline"
          title={t('applications.mine.emptyTitle')}
          message={t('applications.mine.emptyMessage')}
          action={{
            label: t('applications.mine.browse'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Listings' }),
          }}
        />
      }
    />
  );
}
