import { Children, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

// Fits the longest formatted date on one line, with the field's icon and padding.
const MIN_FIELD_WIDTH = 156;

/** Fields side by side, or stacked on a narrow screen and with large text. */
export function FieldRow({ children }: { children: ReactElement[] }) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-3.5">
      {Children.map(children, (field) => (
        <View className="shrink grow" style={{ flexBasis }}>
          {field}
        </View>
      ))}
    </View>
  );
}
