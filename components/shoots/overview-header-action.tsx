import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/menu-button';
import { useShootTransition } from '@/hooks/shoots/use-shoot-transition';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { canManageShoot } from '@/lib/shoots/permissions';

export function OverviewHeaderAction({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wrap = useShootTransition(shoot, 'wrap');
  const archive = useShootTransition(shoot, 'archive');
  if (!canManageShoot(shoot)) return null;

  return (
    <MenuButton
      title={shoot.title}
      variant="overlay"
      label={t('shoots.menu')}
      isLoading={wrap.isPending || archive.isPending}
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
  );
}
