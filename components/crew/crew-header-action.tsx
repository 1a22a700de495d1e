import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/menu-button';
import { useLeaveShoot } from '@/hooks/crew/use-member-mutations';
import { useServerFileAction } from '@/hooks/files/use-server-file-action';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';
import { isShootActive } from '@/lib/shoots/permissions';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function CrewHeaderAction({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const fileShare = useServerFileAction('shareFile');
  const departure = useLeaveShoot(shoot);
  const canExport = shoot.viewer_role === 'owner' || shoot.viewer_role === 'editor';
  const canLeave = shoot.viewer_role !== 'owner' && shoot.status !== 'archived';
  if (!canExport && !canLeave) return null;

  function exportCrew(): void {
    fileShare.mutate({
      path: `/shoots/${shoot.id}/members.xlsx`,
      fileName: t('crew.export.fileName', { title: shoot.title }),
      mime: XLSX_MIME,
    });
  }

  function confirmDeparture(): void {
    requestConfirmation({
      title: t('crew.leave.title', { title: shoot.title }),
      message: t(isShootActive(shoot) ? 'crew.leave.message' : 'crew.leave.wrappedMessage'),
      confirmLabel: t('crew.leave.confirm'),
      isDestructive: true,
      onConfirm: departure.mutate,
    });
  }

  return (
    <MenuButton
      title={t('crew.menu')}
      isLoading={fileShare.isPending || departure.isPending}
      items={[
        canExport && {
          icon: 'download-outline',
          label: t('crew.export.action'),
          onPress: exportCrew,
        },
        canLeave && {
          icon: 'exit-outline',
          label: t('crew.leave.action'),
          isDestructive: true,
          onPress: confirmDeparture,
        },
      ]}
    />
  );
}
