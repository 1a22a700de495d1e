import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { usePendingLinkStore } from '@/lib/navigation/pending-link-store';

/** Renders nothing unless an invite link is waiting for sign-in. */
export function PendingInviteNotice() {
  const { t } = useTranslation();
  const hasPendingInvite = usePendingLinkStore(({ path }) => path?.startsWith('/invite/'));
  if (!hasPendingInvite) return null;
  return <Notice icon="mail-open-outline" message={t('auth.pendingInvite')} />;
}
