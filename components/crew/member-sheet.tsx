import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleSheet } from '@/components/crew/role-sheet';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useRemoveMember, useUpdateMember } from '@/hooks/crew/use-member-mutations';
import { useOpenProfile } from '@/hooks/profiles/use-open-profile';
import type { CrewMember, ShootDetail } from '@/lib/api/generated/api.schemas';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';
import { isShootActive } from '@/lib/shoots/permissions';

interface MemberSheetProps {
  shoot: ShootDetail;
  member: CrewMember;
  onClose: () => void;
}

/** The owner's actions on one member. Each change is saved at once. */
export function MemberSheet({ shoot, member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const [isRoleSheetOpen, setIsRoleSheetOpen] = useState(false);
  const update = useUpdateMember(shoot.id, member.id);
  const removal = useRemoveMember(shoot.id, member);
  const pendingChanges = update.isPending ? update.variables : {};

  function confirmRemoval(): void {
    requestConfirmation({
      title: t('crew.remove.title', { name: member.display_name }),
      message: t(isShootActive(shoot) ? 'crew.remove.message' : 'crew.remove.wrappedMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
      onConfirm: removal.mutate,
    });
  }

  if (isRoleSheetOpen) {
    return (
      <RoleSheet
        role={member.trade ?? member.role_label}
        onChange={(role) => update.mutate({ role_label: role })}
        onClose={() => setIsRoleSheetOpen(false)}
      />
    );
  }

  return (
    <Sheet title={member.display_name} subtitle={member.department_label} onClose={onClose}>
      <RowGroup>
        <ListRow
          leading={<Avatar user={member} />}
          title={t('crew.member.viewProfile')}
          onPress={() => {
            onClose();
            openProfile(member.id);
          }}
        />
        <ListRow
          leading={<IconTile icon="briefcase-outline" />}
          title={t('crew.member.changeRole')}
          subtitle={member.role_label}
          onPress={() => setIsRoleSheetOpen(true)}
        />
        {!member.is_owner && (
          <SwitchRow
            leading={<IconTile icon="create-outline" tone="info" />}
            title={t('crew.canEdit')}
            subtitle={t('crew.member.canEditHint')}
            value={pendingChanges.is_editor ?? member.is_editor}
            onChange={(isEditor) => update.mutate({ is_editor: isEditor })}
          />
        )}
      </RowGroup>
      {!member.is_owner && (
        <Button
          variant="destructive"
          icon="person-remove-outline"
          label={t('crew.remove.action')}
          isLoading={removal.isPending}
          onPress={confirmRemoval}
        />
      )}
    </Sheet>
  );
}
