import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverHeader } from '@/components/ui/cover-header';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { formatDateRange } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';

export function ShootCoverHeader({ shoot, actions }: { shoot: ShootDetail; actions?: ReactNode }) {
  const { t } = useTranslation();
  const { formatLocation } = useCatalog();
  return (
    <CoverHeader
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
      actions={actions}
    />
  );
}
