import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName, IconName } from '@/constants/theme';
import { useColors } from '@/hooks/theme/use-colors';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'content' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
