import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Cover } from '@/components/ui/cover';
import { ListRow } from '@/components/ui/list-row';
import type { MyShoot } from '@/lib/api/generated/api.schemas';
import { formatDateRange } from '@/lib/format/dates';
import { countDaysUntil } from '@/lib/format/days';
import { joinDetails } from '@/lib/format/text';
import { isShootActive } from '@/lib/shoots/permissions';

export function ShootRow({ shoot }: { shoot: MyShoot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = shoot.viewer_role === 'owner' ? t('shoots.owner') : shoot.role_label;
  return (
    <ListRow
      title={shoot.title}
      subtitle={joinDetails(role, formatDateRange(shoot.start_date, shoot.end_date))}
      leading={
        <Cover
          id={shoot.id}
          genre={shoot.genre}
          url={shoot.cover_thumbnail_url}
          className="size-[52px] rounded-thumbnail"
        />
      }
      badge={isShootActive(shoot) && <ProgressBadge shoot={shoot} />}
      onPress={() => navigation.navigate('Shoot', { shootId: shoot.id })}
    />
  );
}

function ProgressBadge({ shoot }: { shoot: MyShoot }) {
  const { t } = useTranslation();
  if (shoot.status === 'draft') return <Badge tone="accent" label={t('shoots.statuses.draft')} />;
  const dayCount = countDaysUntil(shoot.start_date, shoot.time_zone);
  if (dayCount <= 0) return <Badge tone="success" label={t('shoots.list.shooting')} />;
  return <Badge label={t('shoots.list.startsIn', { count: dayCount })} />;
}
