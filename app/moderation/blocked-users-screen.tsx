import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { CardSegment } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useBlockedUsers, useUnblockUser } from '@/hooks/moderation/use-blocked-users';
import type { ScreenProps } from '@/lib/navigation/routes';

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>) {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  const unblockUser = useUnblockUser();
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
            <ListRow
              leading={<Avatar user={user} />}
              title={user.display_name}
              trailing={
                <Button
                  isCompact
                  variant="secondary"
                  label={t('moderation.unblock.action')}
                  accessibilityLabel={t('moderation.unblock.actionFor', {
                    name: user.display_name,
                  })}
                  onPress={() => unblockUser(user)}
                />
              }
            />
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
