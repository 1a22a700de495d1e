import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useShootUploads } from '@/hooks/documents/use-shoot-uploads';
import { type DocumentUpload, enqueueUpload, removeUpload } from '@/lib/documents/upload-store';
import { formatFileSize, formatSizeAmount } from '@/lib/files/file-size';
import { joinDetails } from '@/lib/format/text';

function UploadRow({ upload }: { upload: DocumentUpload }) {
  const { t } = useTranslation();
  const { status, error } = upload;
  const { name } = upload.values;
  const totalBytes = upload.file.sizeBytes ?? 0;
  // The request also counts its multipart headers.
  const sentBytes = Math.min(upload.sentBytes, totalBytes);
  const progressText = t('documents.upload.progress', {
    sent: formatSizeAmount(sentBytes, totalBytes),
    total: formatFileSize(totalBytes),
  });

  return (
    <View className="gap-2.5 py-3">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2">
        <IconTile
          icon={error ? 'alert-circle-outline' : 'cloud-upload-outline'}
          tone={error ? 'danger' : 'accent'}
        />
        <View className="shrink grow basis-32">
          <Text variant="body-strong" numberOfLines={2}>
            {name}
          </Text>
          {error ? (
            <Text role="alert" variant="small" color="danger">
              {error.message}
            </Text>
          ) : (
            <Text variant="small" color="content-muted">
              {joinDetails(
                t(`documents.upload.${status}`),
                status === 'uploading' && totalBytes > 0 && progressText,
              )}
            </Text>
          )}
        </View>
        <View className="-mr-2.5 flex-row">
          {error?.isTransient && (
            <Button
              isCompact
              variant="secondary"
              label={t('common.retry')}
              accessibilityLabel={t('documents.upload.retry', { name })}
              onPress={() => enqueueUpload(upload)}
            />
          )}
          {/* The request that creates the document cannot be taken back. */}
          {(status !== 'saving' || error) && (
            <IconButton
              variant="plain"
              icon="close"
              label={t('documents.upload.cancel', { name })}
              onPress={() => removeUpload(upload)}
            />
          )}
        </View>
      </View>
      {!error && status !== 'queued' && (
        <ProgressBar label={name} progress={totalBytes && sentBytes / totalBytes} color="accent" />
      )}
    </View>
  );
}

export function UploadList({ shootId }: { shootId: string }) {
  const uploads = useShootUploads(shootId);
  if (uploads.length === 0) return null;
  return (
    <RowGroup>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </RowGroup>
  );
}
