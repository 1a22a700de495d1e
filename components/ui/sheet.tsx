import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Pressable,
  StyleSheet,
  type Text as NativeText,
  View,
} from 'react-native';
import { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { SheetScrollView } from '@/components/ui/sheet-scroll-view';
import { Text } from '@/components/ui/text';
import { confirmDiscard } from '@/lib/feedback/confirmation-store';

const TALL_SNAP_POINTS = ['92%'];

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
  /** A fixed, nearly full height. The children then bring their own padding and scrollable. */
  isTall?: boolean;
  /** Leaves vertical drags to a native picker wheel instead of moving the sheet. */
  hasWheel?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. Its children render outside the screen's contexts. */
export function Sheet({
  title,
  subtitle,
  onClose,
  hasUnsavedChanges = false,
  isTall = false,
  hasWheel = false,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  const requestClose = () => (hasUnsavedChanges ? confirmDiscard(onClose) : onClose());
  // The backdrop remounts if its component changes, so it reads the handler through a ref.
  const requestCloseRef = useRef(requestClose);
  useEffect(() => {
    requestCloseRef.current = requestClose;
  });

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior="none"
      >
        <Pressable
          accessible={false}
          onPress={() => requestCloseRef.current()}
          style={StyleSheet.absoluteFill}
        />
      </BottomSheetBackdrop>
    ),
    [],
  );

  const titleRef = useRef<NativeText>(null);
  function focusTitle(snapIndex: number): void {
    if (snapIndex === 0 && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  const content = (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      className={isTall ? 'flex-1' : ''}
      style={{ paddingBottom: insets.bottom + 16 }}
    >
      <View className="px-4 pb-3">
        <View className="-mr-2 flex-row items-start gap-2">
          <Text
            ref={titleRef}
            role="heading"
            variant="title"
            numberOfLines={3}
            className="my-2 flex-1"
          >
            {title}
          </Text>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.close')}
            onPress={requestClose}
          />
        </View>
        {subtitle !== undefined && (
          <Text color="content-muted" className="-mt-1.5">
            {subtitle}
          </Text>
        )}
      </View>
      <View className={isTall ? 'flex-1' : 'gap-3 px-4'}>{children}</View>
    </View>
  );

  return (
    <Overlay exiting={FadeOut.duration(150)} onRequestClose={requestClose}>
      <BottomSheet
        onChange={focusTitle}
        onClose={onClose}
        // Otherwise a screen reader treats the whole sheet as one element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top + 8}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        enableContentPanningGesture={!hasWheel}
        enablePanDownToClose={!hasUnsavedChanges}
        keyboardBehavior={isTall ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        backdropComponent={renderBackdrop}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
      >
        {isTall ? content : <SheetScrollView>{content}</SheetScrollView>}
      </BottomSheet>
    </Overlay>
  );
}

function SheetBackground() {
  return (
    <View className="absolute -inset-x-px inset-y-0 rounded-t-sheet border-x border-t border-outline bg-background" />
  );
}

function SheetHandle() {
  return <View className="mb-1 mt-2 h-[5px] w-10 self-center rounded-full bg-outline" />;
}
