import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallSheetMenu } from '@/components/call-sheets/call-sheet-menu';
import { InviteSheet } from '@/components/invites/invite-sheet';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useCrewTasks, useScheduleTasks } from '@/hooks/shoots/use-shoot-tasks';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';

/** The "Needs you" section of Overview. */
export function ShootTaskList({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);
  const [callSheetDate, setCallSheetDate] = useState<string | null>(null);
  const crewTasks = useCrewTasks(shoot, () => setIsInviteSheetOpen(true));
  const scheduleTasks = useScheduleTasks(shoot, setCallSheetDate);
  const tasks = [...crewTasks, ...scheduleTasks];

  // A sheet outlives its task: the QR code stays on screen after the first member has joined.
  return (
    <>
      {tasks.length > 0 && (
        <View className="-mt-2">
          <SectionHeader title={t('shoots.tasks.title')} />
          <RowGroup>
            {tasks.map(({ icon, tone, ...rowProps }) => (
              <ListRow key={icon} leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />
            ))}
          </RowGroup>
        </View>
      )}
      {isInviteSheetOpen && (
        <InviteSheet shoot={shoot} onClose={() => setIsInviteSheetOpen(false)} />
      )}
      {callSheetDate !== null && (
        <CallSheetMenu shoot={shoot} date={callSheetDate} onClose={() => setCallSheetDate(null)} />
      )}
    </>
  );
}
