import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useShootTransition } from '@/hooks/shoots/use-shoot-transition';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';

/** Tells the owner why open positions are not in Listings. */
export function UnlistedNotice({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const { requestTransition } = useShootTransition(shoot, 'publish');

  if (shoot.visibility === 'private') {
    return (
      <Notice
        icon="lock-closed-outline"
        tone="neutral"
        message={t('positions.list.privateNotice')}
        className="mb-2 mt-1"
      />
    );
  }
  if (shoot.status !== 'draft') return null;
  const publishAction = { label: t('positions.list.publish'), onPress: requestTransition };
  return (
    <Notice
      icon="eye-off-outline"
      message={t('positions.list.draftNotice')}
      action={shoot.has_ended ? undefined : publishAction}
      className="mb-2 mt-1"
    />
  );
}
