import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { GalleryImage } from '@/components/profiles/gallery-image';
import { PhotoViewer } from '@/components/ui/photo-viewer';
import type { GalleryPhotoDetail } from '@/lib/api/generated/api.schemas';

const CELL_CLASSES = 'w-[33.33%] p-[3px]';
const IMAGE_CLASSES = 'aspect-square rounded-thumbnail';

interface GalleryGridProps {
  photos: GalleryPhotoDetail[];
  /** The local URIs of photos that are still uploading. */
  pendingUris?: string[];
}

export function GalleryGrid({ photos, pendingUris = [] }: GalleryGridProps) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {photos.map((photo, index) => (
        <Pressable
          key={photo.id}
          role="button"
          aria-label={photo.caption ?? t('profiles.gallery.photoLabel', { position: index + 1 })}
          onPress={() => setOpenIndex(index)}
          className={`${CELL_CLASSES} active:opacity-70`}
        >
          <GalleryImage url={photo.thumbnail_url} className={IMAGE_CLASSES} />
        </Pressable>
      ))}
      {pendingUris.map((uri) => (
        <View key={uri} className={CELL_CLASSES}>
          <GalleryImage isBusy url={uri} className={IMAGE_CLASSES} />
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos.map(({ id, url, caption }) => ({ id, source: url, caption }))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}
