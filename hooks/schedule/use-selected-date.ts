import { useNavigation, useRoute } from '@react-navigation/native';

import { useSchedule } from '@/hooks/schedule/use-schedule';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import type { ScreenProps } from '@/lib/navigation/routes';
import { findDefaultDate, isCalendarDate } from '@/lib/schedule/schedule-days';

/** The day that the Schedule tab shows. It is a route parameter, so that a link can set it. */
export function useSelectedDate(shoot: ShootDetail): {
  date: string;
  selectDate: (date: string) => void;
} {
  const navigation = useNavigation<ScreenProps<'Shoot'>['navigation']>();
  const { date: routeDate = '' } = useRoute<ScreenProps<'Shoot'>['route']>().params;
  const { data: entries = [] } = useSchedule(shoot.id);
  return {
    date: isCalendarDate(routeDate) ? routeDate : findDefaultDate(shoot, entries),
    selectDate: (date) => navigation.setParams({ date }),
  };
}
