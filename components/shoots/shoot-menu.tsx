import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useShootTransition } from '@/hooks/shoots/use-shoot-transition';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { canManageShoot } from '@/lib/shoots/permissions';

export function ShootMenu({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const wrap = useShootTransition(shoot, 'wrap');
  const archive = useShootTransition(shoot, 'archive');
  if (!canManageShoot(shoot)) return null;

  return (
    <>
      <IconButton
        variant="overlay"
        icon="ellipsis-horizontal"
        label={t('shoots.menu')}
        isLoading={wrap.isPending || archive.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={shoot.title}
          onClose={() => setIsOpen(false)}
          items={[
            {
              icon: 'create-outline',
              label: t('shoots.editShoot'),
              onPress: () => navigation.navigate('ShootEditor', { shootId: shoot.id }),
            },
            shoot.status === 'published' && {
              icon: 'film-outline',
              label: t('shoots.wrap.action'),
              onPress: wrap.requestTransition,
            },
            {
              icon: 'archive-outline',
              label: t('shoots.archive.action'),
              isDestructive: true,
              onPress: archive.requestTransition,
            },
          ]}
        />
      )}
    </>
  );
}
