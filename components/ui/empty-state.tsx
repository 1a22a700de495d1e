import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import type { LabelledAction } from '@/components/ui/link-button';
import { Text } from '@/components/ui/text';
import type { IconName, Tone } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/theme/use-is-narrow-screen';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: LabelledAction;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  const isNarrow = useIsNarrowScreen();
  return (
    <View className={`items-center gap-2 pb-6 ${isNarrow ? 'pt-7' : 'px-4 pt-14'}`}>
      <IconTile icon={icon} tone={tone} size={isNarrow ? 68 : 88} />
      <Text role="heading" variant="title" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="content-muted" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-44" />}
    </View>
  );
}
