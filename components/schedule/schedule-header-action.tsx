import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useCalendarExport } from '@/hooks/schedule/use-calendar-export';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';

export function ScheduleHeaderAction({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { addToCalendar, shareCalendarFile, isPending } = useCalendarExport(shoot);

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('schedule.calendar.title')}
        isLoading={isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('schedule.calendar.title')}
          subtitle={t('schedule.calendar.subtitle')}
          onClose={() => setIsOpen(false)}
          items={[
            { icon: 'calendar-outline', label: t('schedule.calendar.add'), onPress: addToCalendar },
            {
              icon: 'share-outline',
              label: t('schedule.calendar.share'),
              onPress: shareCalendarFile,
            },
          ]}
        />
      )}
    </>
  );
}
