import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { mergeClassNames } from '@/lib/theme/class-names';

interface GalleryImageProps {
  url: string;
  isBusy?: boolean;
  /** Sets the size. */
  className: string;
}

export function GalleryImage({ url, isBusy, className }: GalleryImageProps) {
  const { t } = useTranslation();
  return (
    <View className={mergeClassNames('overflow-hidden bg-surface-muted', className)}>
      <Image accessibilityLabel="" source={url} transition={150} style={StyleSheet.absoluteFill} />
      {isBusy && (
        <View className="flex-1 justify-center bg-black/50">
          <ActivityIndicator accessibilityLabel={t('profiles.gallery.saving')} color="white" />
        </View>
      )}
    </View>
  );
}
