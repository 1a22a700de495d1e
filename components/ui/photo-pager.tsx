import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullScreenOverlay } from '@/components/ui/full-screen-overlay';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { ZoomableView } from '@/components/ui/zoomable-view';

export interface PagerPhoto {
  id: string;
  caption: string | null;
}

export interface PhotoPagerProps<Photo> {
  photos: Photo[];
  initialIndex: number;
  /** Must unmount the pager. */
  onClose: () => void;
  /** Called only for the photo on screen and its neighbours. */
  renderPhoto: (photo: Photo) => ReactNode;
  /** IconButtons of the 'overlay' variant, for the photo on screen. */
  renderActions?: (photo: Photo) => ReactNode;
}

/** A full-screen pager with pinch and double-tap zoom, open while mounted. */
export function PhotoPager<Photo extends PagerPhoto>(props: PhotoPagerProps<Photo>) {
  const { t } = useTranslation();
  return (
    <FullScreenOverlay label={t('common.photoViewer.title')} onClose={props.onClose}>
      <PagerContent {...props} />
    </FullScreenOverlay>
  );
}

function PagerContent<Photo extends PagerPhoto>({
  photos,
  initialIndex,
  onClose,
  renderPhoto,
  renderActions,
}: PhotoPagerProps<Photo>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const listRef = useRef<FlatList<Photo>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const clampIndex = (index: number) => Math.max(0, Math.min(index, photos.length - 1));
  const currentIndex = clampIndex(scrolledIndex);
  const photo = photos[currentIndex];

  function scrollToPhoto(index: number): void {
    setZoomedId(null);
    setScrolledIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        scrollEnabled={zoomedId !== photo?.id}
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={clampIndex(initialIndex)}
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
            {renderPhoto(item)}
          </ZoomableView>
        )}
      />
      <View
        className="absolute inset-x-0 top-0 flex-row items-center gap-2 bg-black/60 px-4 pb-2"
        style={{ paddingTop: insets.top + 8 }}
      >
        <IconButton variant="overlay" icon="close" label={t('common.close')} onPress={onClose} />
        <Text aria-live="polite" variant="body-strong" className="flex-1">
          {t('common.photoViewer.position', { position: currentIndex + 1, total: photos.length })}
        </Text>
        {photo && renderActions?.(photo)}
      </View>
      <View
        className="absolute inset-x-0 bottom-0 flex-row items-center gap-2 bg-black/60 px-4 pt-2"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <View className="size-11">
          {currentIndex > 0 && (
            <IconButton
              variant="plain"
              icon="chevron-back"
              label={t('common.photoViewer.previous')}
              onPress={() => scrollToPhoto(currentIndex - 1)}
            />
          )}
        </View>
        <Text numberOfLines={5} className="flex-1 text-center">
          {photo?.caption}
        </Text>
        <View className="size-11">
          {currentIndex < photos.length - 1 && (
            <IconButton
              variant="plain"
              icon="chevron-forward"
              label={t('common.photoViewer.next')}
              onPress={() => scrollToPhoto(currentIndex + 1)}
            />
          )}
        </View>
      </View>
    </>
  );
}
