import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FadeIn } from 'react-native-reanimated';

import { Overlay } from '@/components/ui/overlay';
import { ThemeScope } from '@/components/ui/theme-scope';

interface FullScreenOverlayProps {
  label: string;
  /** Must unmount the overlay. */
  onClose: () => void;
  children: ReactNode;
}

/** An opaque Overlay, dark in both schemes. */
export function FullScreenOverlay({ label, onClose, children }: FullScreenOverlayProps) {
  return (
    <Overlay entering={FadeIn.duration(150)} onRequestClose={onClose}>
      <ThemeScope scheme="dark" className="flex-1 bg-black">
        <StatusBar style="light" />
        <View role="dialog" aria-label={label} aria-modal className="flex-1">
          {children}
        </View>
      </ThemeScope>
    </Overlay>
  );
}
