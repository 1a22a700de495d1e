import { useEffect } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { LinkButton } from '@/components/ui/link-button';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { useHasOverlay } from '@/hooks/navigation/use-overlay-stack';
import { hideToast, useToastStore } from '@/lib/feedback/toast-store';

const TOAST_DURATION_MS = 4_500;
const ACTION_TOAST_DURATION_MS = 9_000;
// Clears the tab bar and action bars.
const BOTTOM_OFFSET = 88;
const TOP_OFFSET = 8;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const hasOverlay = useHasOverlay();
  const invertedScheme = useColorScheme() === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { icon, message, action } = toast;
  return (
    <KeyboardStickyView
      enabled={!hasOverlay}
      style={{
        position: 'absolute',
        left: 0,
        right: 0,
        // The controls of a sheet are at the bottom.
        ...(hasOverlay
          ? { top: insets.top + TOP_OFFSET }
          : { bottom: insets.bottom + BOTTOM_OFFSET }),
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <Animated.View entering={FadeInDown.duration(180)}>
        <ThemeScope
          scheme={invertedScheme}
          className="mx-4 min-h-12 flex-row items-center gap-2.5 rounded-control bg-surface px-3.5"
        >
          <Icon name={icon} />
          <Text role="alert" variant="small-strong" className="flex-1 py-3 text-[14px]/[19px]">
            {message}
          </Text>
          {action && (
            <LinkButton
              label={action.label}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </ThemeScope>
      </Animated.View>
    </KeyboardStickyView>
  );
}
