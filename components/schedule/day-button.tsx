import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/format/dates';
import { formatLongDay } from '@/lib/format/days';
import { joinDetails } from '@/lib/format/text';
import { mergeClassNames } from '@/lib/theme/class-names';

const VARIANTS = {
  selected: { className: 'border-primary bg-primary', color: 'on-primary' },
  planned: { className: 'border-outline bg-surface', color: 'content' },
  empty: { className: 'border-outline bg-transparent', color: 'content-muted' },
} as const;

interface DayButtonProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  hasEntries: boolean;
  hasMonthLabel: boolean;
  onPress: () => void;
}

export function DayButton({
  date,
  isSelected,
  isToday,
  hasEntries,
  hasMonthLabel,
  onPress,
}: DayButtonProps) {
  const { t } = useTranslation();
  const unselectedVariant = hasEntries ? VARIANTS.planned : VARIANTS.empty;
  const { className, color } = isSelected ? VARIANTS.selected : unselectedVariant;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(formatLongDay(date), !hasEntries && t('schedule.empty.title'))}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      className={mergeClassNames(
        'mx-1 min-w-[50px] items-center rounded-control border px-1.5 py-2 active:opacity-70',
        className,
      )}
    >
      <Text
        variant={isToday ? 'small-strong' : 'small'}
        color={isToday && !isSelected ? 'accent-content' : color}
      >
        {isToday ? t('schedule.today') : formatDate(date, 'EEE')}
      </Text>
      <Text variant={hasEntries ? 'heading' : 'body'} color={color} className="text-heading">
        {formatDate(date, 'd')}
      </Text>
      {hasMonthLabel && (
        <Text variant="small" color={color}>
          {formatDate(date, 'MMM')}
        </Text>
      )}
    </Pressable>
  );
}
