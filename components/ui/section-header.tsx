import { View } from 'react-native';

import { type LabelledAction, LinkButton } from '@/components/ui/link-button';
import { Text } from '@/components/ui/text';

export function SectionHeader({ title, action }: { title: string; action?: LabelledAction }) {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="overline" color="content-muted" className="shrink">
        {title}
      </Text>
      {action && <LinkButton {...action} />}
    </View>
  );
}
