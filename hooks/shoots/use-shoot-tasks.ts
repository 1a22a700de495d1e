import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName, Tone } from '@/constants/theme';
import { useCallDays } from '@/hooks/calls/use-calls';
import { useCurrentTime } from '@/hooks/calls/use-current-time';
import { useDocuments } from '@/hooks/documents/use-documents';
import { usePositions } from '@/hooks/positions/use-positions';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { selectNextDay } from '@/lib/calls/call-selection';
import { getCallSheetStatus } from '@/lib/documents/call-sheet-status';
import { formatShortDay } from '@/lib/format/days';
import { hasWaitingApplicants } from '@/lib/positions/waiting-applicants';
import { findFirstFreeDate, getFirstRemainingDate } from '@/lib/schedule/schedule-days';
import { canEditShootContent, canRecruitCrew, isShootActive } from '@/lib/shoots/permissions';

interface ShootTask {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** What the owner must do to gather the crew. Empty for every other role. */
export function useCrewTasks(shoot: ShootDetail, onInvite: () => void): ShootTask[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone } = useOwnProfile();
  const { data: positions } = usePositions(shoot.id);
  if (!positions || !canRecruitCrew(shoot)) return [];

  const isOwnerAlone = shoot.member_count === 1;
  const pendingPositions = positions.filter(hasWaitingApplicants);
  const applicantCount = pendingPositions.reduce(
    (sum, position) => sum + position.pending_application_count,
    0,
  );
  const tasks: (ShootTask | false)[] = [
    applicantCount > 0 && {
      icon: 'person-add-outline',
      title: t('shoots.tasks.applicants', { count: applicantCount }),
      subtitle: pendingPositions.map(({ title }) => title).join(', '),
      onPress: () => navigation.navigate('Shoot', { shootId: shoot.id, tab: 'positions' }),
    },
    isOwnerAlone &&
      positions.length === 0 &&
      shoot.visibility === 'public' && {
        icon: 'briefcase-outline',
        title: t('shoots.tasks.addPosition'),
        subtitle: t('shoots.tasks.addPositionHint'),
        onPress: () => navigation.navigate('PositionEditor', { shootId: shoot.id }),
      },
    isOwnerAlone && {
      icon: 'link-outline',
      tone: 'success',
      title: t('shoots.tasks.inviteCrew'),
      subtitle: t('shoots.tasks.inviteCrewHint'),
      onPress: onInvite,
    },
    // Join asks the other members for their number, but an owner never goes through it.
    !isOwnerAlone &&
      phone === null && {
        icon: 'call-outline',
        tone: 'success',
        title: t('shoots.tasks.addPhone'),
        subtitle: t('shoots.tasks.addPhoneHint'),
        onPress: () => navigation.navigate('PhoneChange'),
      },
  ];
  return tasks.filter((task) => task !== false);
}

/** The call sheet of the next day with a call or, without such a day, planning one. */
export function useScheduleTasks(
  shoot: ShootDetail,
  onOpenCallSheet: (date: string) => void,
): ShootTask[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: days } = useCallDays(shoot.id);
  const { data: documents } = useDocuments(shoot.id);
  const now = useCurrentTime();
  if (!days || !canEditShootContent(shoot)) return [];

  const nextDay = selectNextDay(days, now);
  if (nextDay?.shoot_day) {
    const isOutdated = documents?.some(
      (shootDocument) =>
        shootDocument.shoot_date === nextDay.date &&
        getCallSheetStatus(shootDocument) === 'outdated',
    );
    return [
      {
        icon: 'document-text-outline',
        tone: isOutdated ? 'accent' : 'info',
        title: t('shoots.tasks.callSheet', { dayNumber: nextDay.shoot_day.day_number }),
        subtitle: t(
          isOutdated ? 'shoots.tasks.outdatedCallSheetHint' : 'shoots.tasks.callSheetHint',
        ),
        onPress: () => onOpenCallSheet(nextDay.date),
      },
    ];
  }

  const date = findFirstFreeDate(
    days.filter((day) => day.first_slot !== null),
    getFirstRemainingDate(shoot),
  );
  if (nextDay || !isShootActive(shoot) || date > shoot.end_date) return [];
  return [
    {
      icon: 'alarm-outline',
      tone: 'info',
      title: t('shoots.tasks.planCall'),
      subtitle: t('shoots.tasks.planCallHint', { day: formatShortDay(date) }),
      onPress: () => navigation.navigate('ScheduleEntryEditor', { shootId: shoot.id, date }),
    },
  ];
}
