import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { useUnblockUser } from '@/hooks/moderation/use-block-mutations';
import type { UserSummary } from '@/lib/api/generated/api.schemas';

export function BlockedUserRow({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const unblockUser = useUnblockUser();
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.display_name}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label={t('moderation.unblock.action')}
          accessibilityLabel={t('moderation.unblock.actionFor', { name: user.display_name })}
          onPress={() => unblockUser(user)}
          className="px-2.5"
        />
      }
    />
  );
}
