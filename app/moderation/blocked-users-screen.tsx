import { useTranslation } from 'react-i18next';

import { BlockedUserRow } from '@/components/moderation/blocked-user-row';
import { CardSegment } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useBlockedUsers } from '@/hooks/moderation/use-blocked-users';
import type { ScreenProps } from '@/lib/navigation/routes';

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>) {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  const explanation = (
    <Text variant="small" color="content-muted" className="px-1 pt-3">
      {t('moderation.blockedUsers.explanation')}
    </Text>
  );

  return (
    <Screen>
      <ScreenHeader title={t('moderation.blockedUsers.title')} />
      <QueryList
        query={query}
        items={query.data}
        renderItem={(user, index, users) => (
          <CardSegment isFirst={index === 0} isLast={index === users.length - 1}>
            <BlockedUserRow user={user} />
          </CardSegment>
        )}
        footer={query.data?.length ? explanation : undefined}
        skeleton={<SkeletonRows rowCount={3} leadingClassName="size-11 rounded-full" />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            tone="success"
            title={t('moderation.blockedUsers.emptyTitle')}
            message={t('moderation.blockedUsers.emptyMessage')}
            action={{
              label: t('moderation.blockedUsers.emptyAction'),
              onPress: () => navigation.navigate('Policy', { page: 'rules' }),
            }}
          />
        }
      />
    </Screen>
  );
}
