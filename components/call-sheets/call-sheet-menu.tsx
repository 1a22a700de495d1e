import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSaveCallSheet } from '@/hooks/call-sheets/use-save-call-sheet';
import { useServerFileAction } from '@/hooks/files/use-server-file-action';
import { useCreationId } from '@/hooks/forms/use-creation-id';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { formatDate } from '@/lib/format/dates';
import { formatLongDay } from '@/lib/format/days';
import { canEditShootContent } from '@/lib/shoots/permissions';

interface CallSheetMenuProps {
  shoot: ShootDetail;
  date: string;
  onClose: () => void;
}

export function CallSheetMenu({ shoot, date, onClose }: CallSheetMenuProps) {
  const { t } = useTranslation();
  const documentId = useCreationId();
  const openFile = useServerFileAction('openFile');
  const shareFile = useServerFileAction('shareFile');
  const saveCallSheet = useSaveCallSheet(shoot.id, onClose);
  const file = {
    path: `/shoots/${shoot.id}/call-sheets/${date}`,
    fileName: t('callSheets.fileName', { title: shoot.title, date: formatDate(date, 'd MMMM') }),
    mime: 'application/pdf',
  };

  return (
    <Sheet
      title={t('callSheets.title')}
      subtitle={t('callSheets.subtitle', { day: formatLongDay(date) })}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          leading={<IconTile icon="document-text-outline" tone="info" />}
          title={shoot.title}
          subtitle={t('callSheets.contents')}
        />
      </RowGroup>
      <View className="flex-row gap-2">
        {/* On iOS, opening a file is the share sheet too. */}
        {Platform.OS !== 'ios' && (
          <Button
            variant="secondary"
            label={t('callSheets.open')}
            isLoading={openFile.isPending}
            onPress={() => openFile.mutate(file)}
            className="grow"
          />
        )}
        <Button
          icon="share-outline"
          label={t('callSheets.share')}
          isLoading={shareFile.isPending}
          onPress={() => shareFile.mutate(file)}
          className="grow"
        />
      </View>
      {canEditShootContent(shoot) && (
        <>
          <Button
            variant="secondary"
            icon="folder-outline"
            label={t('callSheets.save')}
            isLoading={saveCallSheet.isPending}
            onPress={() => saveCallSheet.mutate({ id: documentId, date })}
          />
          <Text variant="small" color="content-muted" className="text-center">
            {t('callSheets.saveHint')}
          </Text>
        </>
      )}
    </Sheet>
  );
}
