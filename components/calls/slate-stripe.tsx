import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/theme/use-colors';

const HEIGHT = 10;
const BAR_WIDTH = 19;
const SLANT_WIDTH = 5;
const PERIOD = 2 * BAR_WIDTH;

/** The clapperboard stripe. It is as wide as the window, and its parent clips it. */
export function SlateStripe() {
  const { width } = useWindowDimensions();
  const bars = Array.from(
    { length: Math.ceil(width / PERIOD) },
    (_, index) =>
      `M${index * PERIOD + SLANT_WIDTH} 0h${BAR_WIDTH}l${-SLANT_WIDTH} ${HEIGHT}h${-BAR_WIDTH}z`,
  );
  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        <Path d={bars.join('')} fill={useColors().accent} />
      </Svg>
    </View>
  );
}
