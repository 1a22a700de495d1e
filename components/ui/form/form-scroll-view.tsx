import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SCREEN_PADDING } from '@/constants/theme';

// Keeps the focused field and its error above the keyboard and the action bar.
const FOCUSED_FIELD_OFFSET = 130;

export function FormScrollView({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, gap: 14, padding: SCREEN_PADDING, paddingTop: 4 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
