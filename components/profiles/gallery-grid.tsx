import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { PhotoViewer } from '@/components/ui/photo-viewer';
import type { GalleryPhotoDetail } from '@/lib/api/generated/api.schemas';

export function GalleryGrid({ photos }: { photos: GalleryPhotoDetail[] }) {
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
          className="w-[33.33%] p-[3px] active:opacity-70"
        >
          <View className="aspect-square overflow-hidden rounded-thumbnail bg-surface-muted">
            <Image
              accessibilityLabel=""
              source={photo.thumbnail_url}
              transition={150}
              style={StyleSheet.absoluteFill}
            />
          </View>
        </Pressable>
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
