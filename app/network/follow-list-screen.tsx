import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FollowIconButton } from '@/components/network/follow-button';
import { UserRow } from '@/components/profiles/user-row';
import { CardSegment } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useFollowList } from '@/hooks/network/use-network-users';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import type { ScreenProps } from '@/lib/navigation/routes';

export function FollowListScreen({ navigation, route }: ScreenProps<'FollowList'>) {
  const { t } = useTranslation();
  const { userId, relation } = route.params;
  const viewerId = useOwnProfile().id;
  const query = useFollowList(userId, relation);

  return (
    <Screen>
      <ScreenHeader title={t(`network.${relation}.title`)} />
      <QueryList
        query={query}
        items={query.data}
        renderItem={(user, index, users) => (
          <CardSegment isFirst={index === 0} isLast={index === users.length - 1}>
            <View className="flex-row items-center gap-2">
              <View className="flex-1">
                <UserRow user={user} hasChevron={false} />
              </View>
              {user.id !== viewerId && <FollowIconButton user={user} />}
            </View>
          </CardSegment>
        )}
        skeleton={<SkeletonRows rowCount={6} leadingClassName="size-11 rounded-full" />}
        empty={
          <EmptyState
            icon="people-outline"
            title={t(`network.${relation}.emptyTitle`)}
            message={t(`network.${relation}.emptyMessage`)}
            action={{
              label: t('network.findPeople'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Network' }),
            }}
          />
        }
      />
    </Screen>
  );
}
