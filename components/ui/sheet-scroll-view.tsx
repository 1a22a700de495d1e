import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import { ScrollIntoViewContext, useScrollIntoView } from '@/hooks/forms/use-scroll-into-view';

export function SheetScrollView({ children }: { children: ReactNode }) {
  const { scrollViewRef, contentRef, scrollIntoView } =
    useScrollIntoView<BottomSheetScrollViewMethods>();

  // The keyboard shortens a tall sheet, and iOS then leaves the focused input out of view.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollIntoView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollIntoView]);

  return (
    <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </BottomSheetScrollView>
  );
}
