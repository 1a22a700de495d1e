import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RowGroup } from '@/components/ui/card';
import { mergeClassNames } from '@/lib/theme/class-names';

/** Announces its children as loading and pulses them, unless the system reduces motion. */
export function SkeletonPulse({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={mergeClassNames('rounded-badge bg-surface-muted', className)} />;
}

interface SkeletonRowProps {
  leadingClassName?: string;
}

export function SkeletonRow({ leadingClassName = 'size-11 rounded-thumbnail' }: SkeletonRowProps) {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <SkeletonBlock className={leadingClassName} />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-4 w-3/5" />
        <SkeletonBlock className="h-3 w-2/5" />
      </View>
    </View>
  );
}

export function SkeletonRows({
  rowCount = 4,
  ...rowProps
}: SkeletonRowProps & { rowCount?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} {...rowProps} />
      ))}
    </RowGroup>
  );
}
