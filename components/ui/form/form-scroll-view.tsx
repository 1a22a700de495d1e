import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { ScrollIntoViewContext, useScrollIntoView } from '@/hooks/forms/use-scroll-into-view';

// Keeps the focused field and its error above the keyboard and the action bar.
const FOCUSED_FIELD_OFFSET = 130;

export function FormScrollView({ children }: { children: ReactNode }) {
  const { scrollViewRef, contentRef, scrollIntoView } =
    useScrollIntoView<KeyboardAwareScrollViewRef>();
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={contentRef} className="grow gap-3.5 p-4 pt-1">
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
