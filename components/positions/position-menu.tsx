import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { usePositionStatusActions } from '@/hooks/positions/use-position-status-actions';
import type { ShootPosition } from '@/lib/api/generated/api.schemas';

export function PositionMenu({ position }: { position: ShootPosition }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { requestClose, requestReopen, isPending } = usePositionStatusActions(position);
  const isClosed = position.status === 'closed';
  const editorParams = { shootId: position.shoot_id, positionId: position.id };

  return (
    <>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('positions.menu', { title: position.title })}
        isLoading={isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={position.title}
          onClose={() => setIsOpen(false)}
          items={[
            {
              icon: 'create-outline',
              label: t('positions.editPosition'),
              onPress: () => navigation.navigate('PositionEditor', editorParams),
            },
            isClosed && {
              icon: 'refresh-outline',
              label: t('positions.reopen.action'),
              onPress: requestReopen,
            },
            !isClosed && {
              icon: 'close-circle-outline',
              label: t('positions.close.action'),
              isDestructive: true,
              onPress: requestClose,
            },
          ]}
        />
      )}
    </>
  );
}
