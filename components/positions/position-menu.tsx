import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/menu-button';
import { usePositionStatusActions } from '@/hooks/positions/use-position-status-actions';
import type { ShootPosition } from '@/lib/api/generated/api.schemas';

export function PositionMenu({ position }: { position: ShootPosition }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestClose, requestReopen, isPending } = usePositionStatusActions(position);
  const { id: positionId, shoot_id: shootId, status, title } = position;

  return (
    <MenuButton
      variant="plain"
      label={t('positions.menu', { title })}
      isLoading={isPending}
      title={title}
      items={[
        {
          icon: 'create-outline',
          label: t('positions.editPosition'),
          onPress: () => navigation.navigate('PositionEditor', { shootId, positionId }),
        },
        // Listings omits the viewer's own positions, so this is the owner's way to share one.
        status === 'open' && {
          icon: 'eye-outline',
          label: t('positions.seeListing'),
          onPress: () => navigation.navigate('Listing', { positionId }),
        },
        status === 'closed' && {
          icon: 'refresh-outline',
          label: t('positions.reopen.action'),
          onPress: requestReopen,
        },
        status !== 'closed' && {
          icon: 'close-circle-outline',
          label: t('positions.close.action'),
          isDestructive: true,
          onPress: requestClose,
        },
      ]}
    />
  );
}
