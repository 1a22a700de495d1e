import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullScreenOverlay } from '@/components/ui/full-screen-overlay';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { ZoomableView } from '@/components/ui/zoomable-view';

interface ViewerPhoto {
  id: string;
  /** Null while the photo is being downloaded. */
  source: ImageSource | string | null;
  caption: string | null;
}

interface PhotoViewerProps<Photo> {
  photos: Photo[];
  initialIndex: number;
  /** Must unmount the viewer. */
  onClose: () => void;
  /** IconButtons of the 'overlay' variant, for the photo on screen. */
  renderActions?: (photo: Photo) => ReactNode;
  /** 'memory' keeps private photos out of the image cache on disk. */
  cachePolicy?: ImageProps['cachePolicy'];
}

/** A full-screen pager with pinch and double-tap zoom, open while mounted. */
export function PhotoViewer<Photo extends ViewerPhoto>(props: PhotoViewerProps<Photo>) {
  const { t } = useTranslation();
  return (
    <FullScreenOverlay label={t('documents.viewer.title')} onClose={props.onClose}>
      <PhotoPager {...props} />
    </FullScreenOverlay>
  );
}

function PhotoPager<Photo extends ViewerPhoto>({
  photos,
  initialIndex,
  onClose,
  renderActions,
  cachePolicy,
}: PhotoViewerProps<Photo>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const listRef = useRef<FlatList<Photo>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const currentIndex = Math.max(0, Math.min(scrolledIndex, photos.length - 1));
  const photo = photos[currentIndex];

  function renderPageButton(direction: 'previous' | 'next'): ReactNode {
    const index = currentIndex + (direction === 'next' ? 1 : -1);
    if (!photos[index]) return <View className="size-11" />;
    return (
      <IconButton
        variant="plain"
        icon={direction === 'next' ? 'chevron-forward' : 'chevron-back'}
        label={t(`documents.viewer.${direction}`)}
        onPress={() => {
          setZoomedId(null);
          setScrolledIndex(index);
          listRef.current?.scrollToIndex({ index, animated: false });
        }}
      />
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        scrollEnabled={zoomedId !== photo?.id}
        showsHorizontalScrollIndicator={false}
        data={photos}
        extraData={zoomedId}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item }) => (
          <ZoomableView
            width={width}
            height={height}
            isZoomed={zoomedId === item.id}
            onZoomChange={(isZoomed) => setZoomedId(isZoomed ? item.id : null)}
          >
            <ActivityIndicator aria-hidden color="white" style={StyleSheet.absoluteFill} />
            <Image
              accessibilityLabel={item.caption ?? t('documents.categories.photo')}
              source={item.source}
              contentFit="contain"
              // The zoom needs more pixels than the view has.
              allowDownscaling={false}
              cachePolicy={cachePolicy}
              style={StyleSheet.absoluteFill}
            />
          </ZoomableView>
        )}
      />
      <View
        className="absolute inset-x-0 top-0 flex-row items-center gap-2 bg-black/60 px-4 pb-2"
        style={{ paddingTop: insets.top + 8 }}
      >
        <IconButton variant="overlay" icon="close" label={t('common.close')} onPress={onClose} />
        <Text aria-live="polite" variant="body-strong" className="flex-1">
          {t('documents.viewer.position', { position: currentIndex + 1, total: photos.length })}
        </Text>
        {photo && renderActions?.(photo)}
      </View>
      <View
        className="absolute inset-x-0 bottom-0 flex-row items-center gap-2 bg-black/60 px-4 pt-2"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        {renderPageButton('previous')}
        <Text numberOfLines={4} className="flex-1 text-center">
          {photo?.caption}
        </Text>
        {renderPageButton('next')}
      </View>
    </>
  );
}
