import { useTranslation } from 'react-i18next';

import { CoverScreen, type CoverScreenProps } from '@/components/ui/cover-screen';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import { useCombinedRefetch } from '@/hooks/query/use-combined-refetch';
import { useShoot } from '@/hooks/shoots/use-shoots';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { formatDateRange } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import { buildShootKey, queryKeys } from '@/lib/query/query-keys';

type ShootCoverScreenProps = { shoot: ShootDetail } & Pick<
  CoverScreenProps,
  'actions' | 'tabStrip' | 'actionBar' | 'children'
>;

export function ShootCoverScreen({ shoot, ...screenProps }: ShootCoverScreenProps) {
  const { t } = useTranslation();
  const { formatLocation } = useCatalog();
  // The content comes from several queries, and a pull refreshes all of them.
  const query = useCombinedRefetch(useShoot(shoot.id), [
    buildShootKey(shoot.id),
    queryKeys.myCalls,
  ]);
  return (
    <CoverScreen
      query={query}
      cover={{ id: shoot.id, genre: shoot.genre, url: shoot.cover_url }}
      overline={joinDetails(
        t(`common.genres.${shoot.genre}`),
        t(`shoots.statuses.${shoot.status}`),
        shoot.visibility === 'private' && t('shoots.visibilities.private'),
      )}
      title={shoot.title}
      subtitle={joinDetails(
        formatDateRange(shoot.start_date, shoot.end_date),
        formatLocation(shoot.location_city, shoot.region),
      )}
      {...screenProps}
    />
  );
}
