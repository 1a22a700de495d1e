import { Portal } from '@gorhom/portal';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ThemeScope } from '@/components/ui/theme-scope';

interface FullScreenOverlayProps {
  label: string;
  /** Must unmount the overlay. */
  onClose: () => void;
  children: ReactNode;
}

/** A dark layer above the screens. A native Modal would cover sheets, toasts and confirmations. */
export function FullScreenOverlay({ label, onClose, children }: FullScreenOverlayProps) {
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Animated.View
        accessibilityViewIsModal
        entering={FadeIn.duration(150)}
        style={StyleSheet.absoluteFill}
      >
        <ThemeScope scheme="dark" className="flex-1 bg-black">
          <StatusBar style="light" />
          <View
            role="dialog"
            aria-label={label}
            aria-modal
            onAccessibilityEscape={onClose}
            className="flex-1"
          >
            {children}
          </View>
        </ThemeScope>
      </Animated.View>
    </Portal>
  );
}
