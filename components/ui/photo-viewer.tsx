import { Image, type ImageSource } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type PagerPhoto, PhotoPager, type PhotoPagerProps } from '@/components/ui/photo-pager';

/** A PhotoPager of public images. */
export function PhotoViewer<Photo extends PagerPhoto & { source: ImageSource | string }>(
  props: Omit<PhotoPagerProps<Photo>, 'renderPhoto'>,
) {
  const { t } = useTranslation();
  return (
    <PhotoPager
      {...props}
      renderPhoto={({ source, caption }) => (
        <Image
          accessible
          accessibilityLabel={caption ?? t('common.photoViewer.photo')}
          source={source}
          contentFit="contain"
          // The zoom needs more pixels than the view has.
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    />
  );
}
