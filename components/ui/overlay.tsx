import { Portal, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useHasOverlay, useIsTopmostOverlay } from '@/hooks/navigation/use-overlay-stack';

/** Renders each Overlay above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const hasOverlay = useHasOverlay();
  return (
    // VoiceOver skips the siblings of an overlay, so toasts must stay outside this view.
    <View collapsable={false} className="flex-1">
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={hasOverlay ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </PortalProvider>
    </View>
  );
}

interface OverlayProps extends Pick<ComponentProps<typeof Animated.View>, 'entering' | 'exiting'> {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A modal layer above the screens. A native Modal would cover toasts and confirmations.
 * If a link opens another screen, the layer is hidden until its own screen is focused again.
 */
export function Overlay(props: OverlayProps) {
  return useIsFocused() ? <VisibleOverlay {...props} /> : null;
}

function VisibleOverlay({ onRequestClose, ...viewProps }: OverlayProps) {
  const overlayId = useId();
  const isTopmost = useIsTopmostOverlay(overlayId);
  const requestClose = useEffectEvent(onRequestClose);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Animated.View
        // The portal host sets no keys, so one overlay would inherit the state of another.
        key={overlayId}
        // Two modal siblings would hide each other from VoiceOver.
        accessibilityViewIsModal={isTopmost}
        importantForAccessibility={isTopmost ? 'auto' : 'no-hide-descendants'}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
        {...viewProps}
      />
    </Portal>
  );
}
