import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InvitableShootRow } from '@/components/invites/invitable-shoot-row';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useInvitableShoots } from '@/hooks/invites/use-direct-invite';
import type { UserSummary } from '@/lib/api/generated/api.schemas';

interface DirectInviteSheetProps {
  user: Pick<UserSummary, 'id' | 'display_name'>;
  onClose: () => void;
}

export function DirectInviteSheet({ user, onClose }: DirectInviteSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useInvitableShoots(user.id);

  function openShootEditor(): void {
    onClose();
    navigation.navigate('ShootEditor', {});
  }

  return (
    <Sheet
      title={t('invites.direct.title', { name: user.display_name })}
      subtitle={query.data?.length === 0 ? undefined : t('invites.direct.subtitle')}
      onClose={onClose}
    >
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(shoots) =>
          shoots.length === 0 ? (
            <EmptyState
              icon="videocam-outline"
              title={t('invites.direct.emptyTitle')}
              message={t('invites.direct.emptyMessage')}
              action={{ label: t('shoots.newShoot'), onPress: openShootEditor }}
            />
          ) : (
            <RowGroup>
              {shoots.map((shoot) => (
                <InvitableShootRow key={shoot.id} shoot={shoot} inviteeId={user.id} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Sheet>
  );
}
