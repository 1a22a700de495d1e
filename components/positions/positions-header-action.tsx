import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { canRecruitCrew } from '@/lib/shoots/permissions';

export function PositionsHeaderAction({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!canRecruitCrew(shoot)) return null;
  return (
    <IconButton
      icon="add"
      label={t('positions.newPosition')}
      onPress={() => navigation.navigate('PositionEditor', { shootId: shoot.id })}
    />
  );
}
