import { useTranslation } from 'react-i18next';

import { useHiringMutation } from '@/hooks/positions/use-hiring-mutation';
import type { ShootPosition } from '@/lib/api/generated/api.schemas';
import { closePosition, reopenPosition } from '@/lib/api/generated/positions';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';

export function usePositionStatusActions(position: ShootPosition): {
  requestClose: () => void;
  requestReopen: () => void;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const closeMutation = useHiringMutation(
    position.shoot_id,
    (positionId: string) => closePosition(positionId),
    t('positions.close.done'),
  );
  const reopenMutation = useHiringMutation(
    position.shoot_id,
    (positionId: string) => reopenPosition(positionId),
    t('positions.reopen.done'),
  );

  return {
    isPending: closeMutation.isPending || reopenMutation.isPending,
    requestReopen: () => reopenMutation.mutate(position.id),
    requestClose: () =>
      requestConfirmation({
        title: t('positions.close.title', { title: position.title }),
        message: t('positions.close.message'),
        confirmLabel: t('positions.close.action'),
        isDestructive: true,
        onConfirm: () => closeMutation.mutate(position.id),
      }),
  };
}
