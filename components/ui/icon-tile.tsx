import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { type IconName, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/theme/use-colors';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 44 }: IconTileProps) {
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.29, backgroundColor }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={TONES[tone].foreground} />
    </View>
  );
}
