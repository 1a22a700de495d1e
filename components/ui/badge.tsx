import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type IconName, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/theme/use-colors';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { background, foreground } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-badge px-2 py-[3px]"
      style={{ backgroundColor }}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="badge" color={foreground} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
