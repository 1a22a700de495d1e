import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlreadyMemberView } from '@/components/invites/already-member-view';
import { JoinForm } from '@/components/invites/join-form';
import { ShootSkeleton } from '@/components/shoots/shoot-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryScreen } from '@/components/ui/query-screen';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useInvite } from '@/hooks/invites/use-invite';
import { convertToApiError } from '@/lib/api/api-error';
import type { ScreenProps } from '@/lib/navigation/routes';

export function InviteAcceptScreen({ navigation, route }: ScreenProps<'InviteAccept'>) {
  const { t } = useTranslation();
  const { token } = route.params;
  const query = useInvite(token);

  if (query.error && convertToApiError(query.error).isGone) {
    return (
      <Screen>
        <ScreenHeader title={t('invites.accept.title')} />
        <View className="px-4 pt-1">
          <EmptyState
            icon="unlink-outline"
            tone="neutral"
            title={query.error.message}
            message={t('invites.accept.invalidHint')}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        </View>
      </Screen>
    );
  }

  return (
    <QueryScreen title={t('invites.accept.title')} query={query} skeleton={<ShootSkeleton />}>
      {(invite) => {
        const openCrew = () =>
          navigation.replace('Shoot', { shootId: invite.shoot.id, tab: 'crew' });
        return invite.is_member ? (
          <AlreadyMemberView invite={invite} onOpenShoot={openCrew} />
        ) : (
          <JoinForm key={token} token={token} invite={invite} onJoined={openCrew} />
        );
      }}
    </QueryScreen>
  );
}
