import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { useDocumentImage, useSavedUri } from '@/hooks/documents/use-document-image';
import type { ShootDocument } from '@/lib/api/generated/api.schemas';

/** A page of the photo pager. The thumbnail stands in until the preview is downloaded. */
export function DocumentPreview({ photo }: { photo: ShootDocument }) {
  const { t } = useTranslation();
  const { uri: previewUri, error, retryDownload } = useDocumentImage(photo, 'preview');
  const thumbnailUri = useSavedUri(photo, 'thumbnail');
  const uri = previewUri ?? thumbnailUri;

  return (
    <View className="flex-1 justify-center px-4">
      {uri !== null && (
        <Image
          accessible
          accessibilityLabel={photo.name}
          source={{ uri }}
          contentFit="contain"
          allowDownscaling={false}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {error && (
        <Notice
          icon="cloud-offline-outline"
          message={error.message}
          action={{ label: t('common.retry'), onPress: retryDownload }}
        />
      )}
      {previewUri === null && !error && (
        <ActivityIndicator accessibilityLabel={t('common.loading')} color="white" />
      )}
    </View>
  );
}
