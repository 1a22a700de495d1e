import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { CallSlot } from '@/lib/api/generated/api.schemas';

/** A call time in the largest type, with `children` beside it, or below it if they do not fit. */
export function CallTime({ slot, children }: { slot: CallSlot; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <View className="flex-row items-start gap-0.5">
        <Text variant="time">{slot.call_time}</Text>
        {slot.is_next_day && (
          <Text variant="heading" color="accent-content" className="mt-1">
            {t('schedule.nextDay')}
          </Text>
        )}
      </View>
      <View className="min-w-28 flex-1">{children}</View>
    </View>
  );
}
