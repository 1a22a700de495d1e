import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GalleryGrid } from '@/components/profiles/gallery-grid';
import { SectionPrompt } from '@/components/profiles/section-prompt';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { useGalleryUpload } from '@/hooks/profiles/use-gallery-upload';
import type { GalleryPhotoDetail } from '@/lib/api/generated/api.schemas';

export function OwnGallerySection({ photos }: { photos: GalleryPhotoDetail[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickPhotos, pendingUploads } = useGalleryUpload();
  const hasPhotos = photos.length > 0;
  const isUploading = pendingUploads.length > 0;
  const manageAction = {
    label: t('profiles.gallery.manage'),
    onPress: () => navigation.navigate('GalleryEditor'),
  };

  return (
    <View>
      <SectionHeader
        title={t('profiles.gallery.title')}
        action={hasPhotos && !isUploading ? manageAction : undefined}
      />
      <View className="gap-3">
        {hasPhotos && <GalleryGrid photos={photos} />}
        {isUploading && (
          <Notice
            icon="cloud-upload-outline"
            tone="info"
            message={t('profiles.gallery.uploading')}
          />
        )}
        {!hasPhotos && !isUploading && (
          <SectionPrompt section="gallery" onPress={() => void pickPhotos()} />
        )}
      </View>
    </View>
  );
}
