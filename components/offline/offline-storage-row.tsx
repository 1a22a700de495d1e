import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useServices } from '@/lib/device/services';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { formatFileSize } from '@/lib/files/file-size';
import { deleteSavedFiles, useSavedFileStore } from '@/lib/offline/saved-files';
import { MAX_STORAGE_BYTES, sumFileSizes } from '@/lib/offline/storage-quota';

export function OfflineStorageRow() {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const sizeBytes = useSavedFileStore(({ files }) => sumFileSizes(files.values()));

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('offline.clear.title'),
      message: t('offline.clear.message'),
      confirmLabel: t('offline.clear.confirm'),
      isDestructive: true,
      onConfirm: () => {
        deleteSavedFiles(fileStorage);
        showSuccessToast(t('offline.clear.done'));
      },
    });
  }

  return (
    <ListRow
      title={t('offline.title')}
      subtitle={t('offline.usage', {
        size: formatFileSize(sizeBytes),
        limit: formatFileSize(MAX_STORAGE_BYTES),
      })}
      leading={<IconTile icon="cloud-download-outline" tone="neutral" size={36} />}
      trailing={
        sizeBytes > 0 && (
          <Button
            isCompact
            variant="secondary"
            label={t('common.clear')}
            accessibilityLabel={t('offline.clear.action')}
            onPress={confirmDeletion}
          />
        )
      }
    />
  );
}
