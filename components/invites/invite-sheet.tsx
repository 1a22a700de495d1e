import { useTranslation } from 'react-i18next';

import { InviteLinkPanel, InviteLinkSkeleton } from '@/components/invites/invite-link-panel';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryBanner, QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonPulse } from '@/components/ui/skeleton';
import { useInviteLink } from '@/hooks/invites/use-invite-link';
import type { InviteLink, ShootDetail } from '@/lib/api/generated/api.schemas';

export function InviteSheet({ shoot, onClose }: { shoot: ShootDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const { query, createLink, isCreating } = useInviteLink(shoot.id);
  const skeleton = <InviteLinkSkeleton />;

  function renderLink(link: InviteLink | null) {
    if (link) return <InviteLinkPanel link={link} shootTitle={shoot.title} />;
    if (isCreating) return <SkeletonPulse>{skeleton}</SkeletonPulse>;
    return (
      <EmptyState
        icon="unlink-outline"
        tone="neutral"
        title={t('invites.link.emptyTitle')}
        message={t('invites.link.emptyMessage')}
        action={{ label: t('invites.link.create'), onPress: createLink }}
      />
    );
  }

  return (
    <Sheet
      title={t('invites.link.title')}
      subtitle={query.data === null && !isCreating ? undefined : t('invites.link.subtitle')}
      onClose={onClose}
    >
      <QueryBanner query={query} />
      <QueryView query={query} skeleton={skeleton}>
        {renderLink}
      </QueryView>
    </Sheet>
  );
}
