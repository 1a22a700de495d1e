import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { ListRow } from '@/components/ui/list-row';
import { useSendDirectInvite } from '@/hooks/invites/use-direct-invite';
import type { InvitableShoot } from '@/lib/api/generated/api.schemas';
import { formatDateRange } from '@/lib/format/dates';

interface InvitableShootRowProps {
  shoot: InvitableShoot;
  inviteeId: string;
}

export function InvitableShootRow({ shoot, inviteeId }: InvitableShootRowProps) {
  const { t } = useTranslation();
  const { mutate: sendInvite, isPending } = useSendDirectInvite(inviteeId, shoot.id);
  const trailingByStatus = {
    not_invited: (
      <Button
        isCompact
        label={t('invites.direct.action')}
        accessibilityLabel={t('invites.direct.actionLabel', { title: shoot.title })}
        isLoading={isPending}
        onPress={sendInvite}
      />
    ),
    invited: <Badge tone="success" icon="checkmark" label={t('invites.direct.invited')} />,
    member: <Badge label={t('invites.direct.member')} />,
  };
  return (
    <ListRow
      title={shoot.title}
      subtitle={formatDateRange(shoot.start_date, shoot.end_date)}
      leading={
        <Cover
          id={shoot.id}
          genre={shoot.genre}
          url={shoot.cover_thumbnail_url}
          className="size-11 rounded-thumbnail"
        />
      }
      trailing={trailingByStatus[shoot.invitee_status]}
    />
  );
}
