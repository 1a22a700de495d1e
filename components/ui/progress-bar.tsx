import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/theme/use-colors';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color: ColorName;
}

export function ProgressBar({ label, progress, color }: ProgressBarProps) {
  const backgroundColor = useColors()[color];
  const percentage = Math.round(Math.min(1, progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 overflow-hidden rounded-full bg-surface-muted"
    >
      <View className="h-full" style={{ width: `${percentage}%`, backgroundColor }} />
    </View>
  );
}
