import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { type LabelledAction, LinkButton } from '@/components/ui/link-button';
import { Text } from '@/components/ui/text';
import { type IconName, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/theme/use-colors';
import { mergeClassNames } from '@/lib/theme/class-names';

interface NoticeProps {
  icon: IconName;
  title?: string;
  message: string;
  tone?: Tone;
  action?: LabelledAction;
  className?: string;
}

/** An inline banner. */
export function Notice({ icon, title, message, tone = 'accent', action, className }: NoticeProps) {
  const { background, foreground } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View
      aria-live="polite"
      className={mergeClassNames('flex-row items-center gap-2.5 rounded-control px-3', className)}
      style={{ backgroundColor }}
    >
      <Icon name={icon} size={18} color={foreground} />
      <View className="flex-1 flex-row flex-wrap gap-x-2 py-[11px]">
        {title !== undefined && (
          <Text variant="small-strong" color={foreground} className="max-w-full">
            {title}
          </Text>
        )}
        <Text variant="small" color={foreground} className="max-w-full">
          {message}
        </Text>
      </View>
      {action && <LinkButton {...action} />}
    </View>
  );
}
