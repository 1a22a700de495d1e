import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CopyDaySheet } from '@/components/schedule/copy-day-sheet';
import { Button } from '@/components/ui/button';
import { ActionBar } from '@/components/ui/screen';
import type { ScheduleEntryDetail } from '@/lib/api/generated/api.schemas';

interface DayActionsProps {
  shootId: string;
  date: string;
  entries: ScheduleEntryDetail[];
  onAdd: () => void;
  onCopied: (targetDate: string) => void;
}

export function DayActions({ onAdd, ...copyProps }: DayActionsProps) {
  const { t } = useTranslation();
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  return (
    <ActionBar>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('schedule.copy.action')}
          onPress={() => setIsCopySheetOpen(true)}
          className="shrink px-4"
        />
        <Button icon="add" label={t('schedule.add')} onPress={onAdd} className="shrink grow px-4" />
      </View>
      {isCopySheetOpen && <CopyDaySheet {...copyProps} onClose={() => setIsCopySheetOpen(false)} />}
    </ActionBar>
  );
}
