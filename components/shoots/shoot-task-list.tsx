import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallSheetMenu } from '@/components/call-sheets/call-sheet-menu';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { IconName, Tone } from '@/constants/theme';
import { useNextCallDay } from '@/hooks/calls/use-calls';
import { usePositions } from '@/hooks/positions/use-positions';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { canEditShootContent, canManageShoot, isShootActive } from '@/lib/shoots/permissions';

interface ShootTask {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function useHiringTasks(shoot: ShootDetail): ShootTask[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: positions } = usePositions(shoot.id);
  if (!positions || !canManageShoot(shoot) || !isShootActive(shoot)) return [];

  const tasks: ShootTask[] = [];
  const pendingPositions = positions.filter(
    (position) => position.status === 'open' && position.pending_application_count > 0,
  );
  if (pendingPositions.length > 0) {
    const count = pendingPositions.reduce(
      (sum, position) => sum + position.pending_application_count,
      0,
    );
    tasks.push({
      icon: 'person-add-outline',
      title: t('shoots.tasks.applicants', { count }),
      subtitle: pendingPositions.map(({ title }) => title).join(', '),
      onPress: () => navigation.navigate('Shoot', { shootId: shoot.id, tab: 'positions' }),
    });
  }
  if (positions.length === 0 && shoot.visibility === 'public' && shoot.member_count === 1) {
    tasks.push({
      icon: 'briefcase-outline',
      title: t('shoots.tasks.addPosition'),
      subtitle: t('shoots.tasks.addPositionHint'),
      onPress: () => navigation.navigate('PositionEditor', { shootId: shoot.id }),
    });
  }
  if (shoot.member_count === 1) {
    tasks.push({
      icon: 'link-outline',
      tone: 'success',
      title: t('shoots.tasks.inviteCrew'),
      subtitle: t('shoots.tasks.inviteCrewHint'),
      onPress: () => navigation.navigate('Shoot', { shootId: shoot.id, tab: 'crew' }),
    });
  }
  return tasks;
}

/** The "Needs you" section of Overview. */
export function ShootTaskList({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const [callSheetDate, setCallSheetDate] = useState<string | null>(null);
  const nextDay = useNextCallDay(shoot.id);
  const tasks = [...useHiringTasks(shoot)];
  if (nextDay?.shoot_day && canEditShootContent(shoot)) {
    tasks.push({
      icon: 'document-text-outline',
      tone: 'info',
      title: t('shoots.tasks.callSheet', { dayNumber: nextDay.shoot_day.day_number }),
      subtitle: t('shoots.tasks.callSheetHint'),
      onPress: () => setCallSheetDate(nextDay.date),
    });
  }
  if (tasks.length === 0) return null;

  return (
    <View className="-mt-2">
      <SectionHeader title={t('shoots.tasks.title')} />
      <RowGroup>
        {tasks.map(({ icon, tone, ...rowProps }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />
        ))}
      </RowGroup>
      {callSheetDate !== null && (
        <CallSheetMenu shoot={shoot} date={callSheetDate} onClose={() => setCallSheetDate(null)} />
      )}
    </View>
  );
}
