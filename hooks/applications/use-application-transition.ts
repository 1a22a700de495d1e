import { useTranslation } from 'react-i18next';

import { useHiringMutation } from '@/hooks/positions/use-hiring-mutation';
import {
  acceptApplication,
  rejectApplication,
  withdrawApplication,
} from '@/lib/api/generated/applications';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';

const TRANSITION_REQUESTS = {
  accept: acceptApplication,
  reject: rejectApplication,
  withdraw: withdrawApplication,
};

export interface TransitionTarget {
  applicationId: string;
  shootId: string;
  /** The other party, as the messages name it: the applicant, or the shoot for a withdrawal. */
  name: string;
}

/** A status change that first says what will happen and asks. */
export function useApplicationTransition(
  { applicationId, shootId, name }: TransitionTarget,
  transition: keyof typeof TRANSITION_REQUESTS,
): { requestTransition: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const { mutate, isPending } = useHiringMutation(
    shootId,
    (id: string) => TRANSITION_REQUESTS[transition](id),
    t(`applications.${transition}.done`, { name }),
  );

  return {
    isPending,
    requestTransition: () =>
      requestConfirmation({
        title: t(`applications.${transition}.title`, { name }),
        message: t(`applications.${transition}.message`),
        confirmLabel: t(`applications.${transition}.confirm`),
        isDestructive: transition !== 'accept',
        onConfirm: () => mutate(applicationId),
      }),
  };
}
