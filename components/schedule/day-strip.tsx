import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayButton } from '@/components/schedule/day-button';
import type { ScheduleEntryDetail, ShootDetail } from '@/lib/api/generated/api.schemas';
import { getToday } from '@/lib/format/wall-clock';
import { listShootDates } from '@/lib/schedule/schedule-days';
import { canEditShootContent } from '@/lib/shoots/permissions';

interface DayStripProps {
  shoot: ShootDetail;
  entries: ScheduleEntryDetail[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** Lists the planned days. Editors also get the shoot's empty days, so that they can plan them. */
export function DayStrip({ shoot, entries, selectedDate, onSelect }: DayStripProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<string>>(null);
  const isLoadedRef = useRef(false);
  const hasEmptyDays = canEditShootContent(shoot) || entries.length === 0;
  const shootDates = useMemo(
    () => (hasEmptyDays ? listShootDates(shoot) : []),
    [hasEmptyDays, shoot],
  );
  const plannedDates = new Set(entries.map((entry) => entry.date));
  const dates = [...new Set([...shootDates, ...plannedDates, selectedDate])].sort();
  const selectedIndex = dates.indexOf(selectedDate);
  const spansMonths = dates.some((date) => !isSameMonth(parseISO(date), parseISO(selectedDate)));
  const today = getToday(shoot.time_zone);

  function showSelectedDate(): void {
    isLoadedRef.current = true;
    void listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }

  useEffect(() => {
    if (!isLoadedRef.current) return;
    void listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
      animated: true,
    });
  }, [selectedIndex]);

  return (
    <View role="radiogroup" aria-label={t('schedule.days')} className="pb-1 pt-3">
      <FlashList
        ref={listRef}
        horizontal
        data={dates}
        keyExtractor={(date) => date}
        renderItem={({ item: date }) => (
          <DayButton
            date={date}
            isSelected={date === selectedDate}
            isToday={date === today}
            hasEntries={plannedDates.has(date)}
            hasMonthLabel={spansMonths}
            onPress={() => onSelect(date)}
          />
        )}
        onLoad={showSelectedDate}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 12 }}
      />
    </View>
  );
}
