import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { InviteCard } from '@/components/invites/invite-card';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ActionBar, Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { InvitePreview } from '@/lib/api/generated/api.schemas';

interface AlreadyMemberViewProps {
  invite: InvitePreview;
  onOpenShoot: () => void;
}

export function AlreadyMemberView({ invite, onOpenShoot }: AlreadyMemberViewProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('invites.accept.title')} />
      <ScrollView contentContainerClassName="gap-3.5 p-4 pt-1">
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message={t('invites.accept.alreadyMember')}
        />
        <InviteCard invite={invite} />
      </ScrollView>
      <ActionBar>
        <Button label={t('invites.accept.openShoot')} onPress={onOpenShoot} />
      </ActionBar>
    </Screen>
  );
}
