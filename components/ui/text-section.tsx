import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** A heading and a paragraph, or nothing if `text` is empty. */
export function TextSection({ title, text }: { title: string; text: string }) {
  if (text === '') return null;
  return (
    <View className="gap-2 py-1">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}
