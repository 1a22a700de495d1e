import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallSheetMenu } from '@/components/call-sheets/call-sheet-menu';
import { DayCalls } from '@/components/calls/day-calls';
import { SectionHeader } from '@/components/ui/section-header';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { formatLongDay } from '@/lib/format/days';

interface DayHeaderProps {
  shoot: ShootDetail;
  date: string;
  hasEntries: boolean;
}

export function DayHeader({ shoot, date, hasEntries }: DayHeaderProps) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const action = { label: t('callSheets.action'), onPress: () => setIsMenuOpen(true) };
  return (
    <View className="gap-1">
      <DayCalls shoot={shoot} date={date} />
      <SectionHeader title={formatLongDay(date)} action={hasEntries ? action : undefined} />
      {isMenuOpen && (
        <CallSheetMenu shoot={shoot} date={date} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}
