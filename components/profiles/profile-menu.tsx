import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectInviteSheet } from '@/components/invites/direct-invite-sheet';
import { ReportSheet } from '@/components/moderation/report-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useBlockUser } from '@/hooks/moderation/use-block-mutations';
import type { UserSummary } from '@/lib/api/generated/api.schemas';

export function ProfileMenu({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blockUser = useBlockUser();
  const [openSheet, setOpenSheet] = useState<'menu' | 'invite' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('profiles.menu.label')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={user.display_name}
          onClose={closeSheet}
          items={[
            {
              icon: 'mail-open-outline',
              label: t('profiles.menu.invite'),
              onPress: () => setOpenSheet('invite'),
            },
            {
              icon: 'flag-outline',
              label: t('profiles.menu.report'),
              onPress: () => setOpenSheet('report'),
            },
            {
              icon: 'ban-outline',
              label: t('profiles.menu.block'),
              isDestructive: true,
              onPress: () => blockUser(user, () => navigation.goBack()),
            },
          ]}
        />
      )}
      {openSheet === 'invite' && <DirectInviteSheet user={user} onClose={closeSheet} />}
      {openSheet === 'report' && (
        <ReportSheet targetType="profile" targetId={user.id} onClose={closeSheet} />
      )}
    </>
  );
}
