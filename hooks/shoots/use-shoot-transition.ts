import { useTranslation } from 'react-i18next';

import { useShootMutation } from '@/hooks/shoots/use-shoot-mutation';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { archiveShoot, publishShoot, wrapShoot } from '@/lib/api/generated/shoots';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';

const TRANSITION_REQUESTS = { publish: publishShoot, wrap: wrapShoot, archive: archiveShoot };

/** A status change that first says what will happen and asks. */
export function useShootTransition(
  shoot: ShootDetail,
  transition: keyof typeof TRANSITION_REQUESTS,
): { requestTransition: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const { mutate, isPending } = useShootMutation(
    (shootId: string) => TRANSITION_REQUESTS[transition](shootId),
    t(`shoots.${transition}.done`),
  );
  const isPrivatePublish = transition === 'publish' && shoot.visibility === 'private';

  return {
    isPending,
    requestTransition: () =>
      requestConfirmation({
        title: t(`shoots.${transition}.title`, { title: shoot.title }),
        message: t(
          isPrivatePublish ? 'shoots.publish.privateMessage' : `shoots.${transition}.message`,
        ),
        confirmLabel: t(`shoots.${transition}.confirm`),
        isDestructive: transition === 'archive',
        onConfirm: () => mutate(shoot.id),
      }),
  };
}
