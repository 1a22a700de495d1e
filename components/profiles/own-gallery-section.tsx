import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GalleryGrid } from '@/components/profiles/gallery-grid';
import { SectionPrompt } from '@/components/profiles/section-prompt';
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
      {hasPhotos || isUploading ? (
        <GalleryGrid photos={photos} pendingUris={pendingUploads.map(({ file }) => file.uri)} />
      ) : (
        <SectionPrompt section="gallery" onPress={() => void pickPhotos()} />
      )}
    </View>
  );
}
