import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApplicantCard } from '@/components/applications/applicant-card';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { QueryBanner, QueryView } from '@/components/ui/query-view';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { useReceivedApplications } from '@/hooks/applications/use-applications';
import type { ShootPosition } from '@/lib/api/generated/api.schemas';

export function ApplicantList({ position }: { position: ShootPosition }) {
  const { t } = useTranslation();
  const query = useReceivedApplications(position);
  return (
    <QueryView query={query} skeleton={<ApplicantSkeleton />}>
      {(applications) => (
        <>
          {applications.length === 0 && (
            <ListRow
              leading={<IconTile icon="people-outline" tone="neutral" />}
              title={t('applications.received.emptyTitle')}
              subtitle={t('applications.received.emptyMessage')}
            />
          )}
          {applications.map((application, index) => (
            <Fragment key={application.id}>
              {index > 0 && <Divider />}
              <ApplicantCard application={application} position={position} />
            </Fragment>
          ))}
          {query.isError && <QueryBanner query={query} className="mb-3.5" />}
          {query.hasNextPage && (
            <Button
              isCompact
              variant="plain"
              icon="chevron-down"
              label={t('applications.received.showMore')}
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
              className="mb-1.5"
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function ApplicantSkeleton() {
  return (
    <View className="gap-3 py-3.5">
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="size-11 rounded-full" />
        <SkeletonBlock className="h-4 w-1/2" />
      </View>
      <SkeletonBlock className="h-3 w-4/5" />
      <SkeletonBlock className="h-11 rounded-control" />
    </View>
  );
}
