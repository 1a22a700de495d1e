import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/theme/class-names';

interface FieldFrameProps {
  isFocused?: boolean;
  hasError: boolean;
  children: ReactNode;
}

export function FieldFrame({ isFocused = false, hasError, children }: FieldFrameProps) {
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-control bg-surface px-3.5">
      {/* The border is an overlay, so that its width does not move the content. */}
      <View
        className={mergeClassNames(
          'pointer-events-none absolute inset-0 rounded-control border border-outline',
          isFocused && 'border-2 border-primary',
          hasError && 'border-2 border-danger',
        )}
      />
      {children}
    </View>
  );
}
