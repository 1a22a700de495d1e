import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EntrySummary } from '@/components/schedule/entry-summary';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { EntryConflict } from '@/hooks/schedule/use-entry-form';
import type { CrewMember } from '@/lib/api/generated/api.schemas';
import { hideToast } from '@/lib/feedback/toast-store';
import { formatLongDay } from '@/lib/format/days';

interface EntryConflictSheetProps {
  conflict: EntryConflict;
  crew: CrewMember[];
}

export function EntryConflictSheet({ conflict, crew }: EntryConflictSheetProps) {
  const { t } = useTranslation();
  // The toast of the refused save says the same, and would cover the buttons.
  useEffect(hideToast, []);

  return (
    <Sheet
      title={t('schedule.conflict.title')}
      subtitle={t('schedule.conflict.subtitle')}
      onClose={conflict.dismiss}
    >
      <Card className="pb-0.5">
        <Text variant="overline" color="content-muted">
          {formatLongDay(conflict.storedEntry.date)}
        </Text>
        <EntrySummary entry={conflict.storedEntry} crew={crew} />
      </Card>
      <Text variant="small" color="content-muted">
        {t('schedule.conflict.saveHint')}
      </Text>
      <Button label={t('schedule.conflict.save')} onPress={conflict.saveChanges} />
      <Button
        variant="secondary"
        label={t('schedule.conflict.discard')}
        onPress={conflict.discardChanges}
      />
    </Sheet>
  );
}
