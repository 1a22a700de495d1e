import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/menu-button';
import { useCalendarExport } from '@/hooks/schedule/use-calendar-export';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';

export function ScheduleHeaderAction({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const { addToCalendar, shareCalendarFile, isPending } = useCalendarExport(shoot);

  return (
    <MenuButton
      title={t('schedule.calendar.title')}
      subtitle={t('schedule.calendar.subtitle')}
      icon="share-outline"
      isLoading={isPending}
      items={[
        { icon: 'calendar-outline', label: t('schedule.calendar.add'), onPress: addToCalendar },
        {
          icon: 'share-outline',
          label: t('schedule.calendar.share'),
          onPress: shareCalendarFile,
        },
      ]}
    />
  );
}
