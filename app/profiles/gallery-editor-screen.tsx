import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EditablePhotoCard } from '@/components/profiles/editable-photo-card';
import { PhotoCard } from '@/components/profiles/photo-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ActionBar, Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useGalleryUpload } from '@/hooks/profiles/use-gallery-upload';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import { limits } from '@/lib/api/generated/limits';

export function GalleryEditorScreen() {
  const { t } = useTranslation();
  const { photos } = useOwnProfile();
  const { pickPhotos, pendingUploads, remainingCount } = useGalleryUpload();
  const isUploading = pendingUploads.length > 0;

  return (
    <Screen>
      <ScreenHeader
        title={t('profiles.gallery.title')}
        subtitle={t('profiles.gallery.usage', {
          total: photos.length,
          max: limits.OwnProfile.photos.max,
        })}
      />
      <ScrollView>
        {photos.length === 0 && !isUploading && (
          <View className="px-4">
            <EmptyState
              icon="images-outline"
              title={t('profiles.gallery.emptyTitle')}
              message={t('profiles.gallery.emptyMessage')}
            />
          </View>
        )}
        <View className="flex-row flex-wrap px-2.5 pb-2.5">
          {photos.map((photo, index) => (
            <EditablePhotoCard key={photo.id} photo={photo} isLast={index === photos.length - 1} />
          ))}
          {pendingUploads.map(({ photoId, file }) => (
            <PhotoCard
              key={photoId}
              isBusy
              url={file.uri}
              text={t('profiles.gallery.uploading')}
              isPlaceholderText
            />
          ))}
        </View>
      </ScrollView>
      <ActionBar>
        <Button
          icon={remainingCount > 0 ? 'add' : undefined}
          label={t(remainingCount > 0 ? 'profiles.gallery.add' : 'profiles.gallery.full')}
          isLoading={isUploading}
          isDisabled={remainingCount === 0}
          onPress={() => void pickPhotos()}
        />
      </ActionBar>
    </Screen>
  );
}
