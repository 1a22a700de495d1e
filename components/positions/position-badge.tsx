import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { ShootPosition } from '@/lib/api/generated/api.schemas';
import { hasWaitingApplicants } from '@/lib/positions/waiting-applicants';

const STATUS_TONES = { open: 'info', filled: 'success', closed: 'neutral' } as const;

export function PositionBadge({ position }: { position: ShootPosition }) {
  const { t } = useTranslation();
  const { status, pending_application_count: count } = position;
  if (hasWaitingApplicants(position)) {
    return <Badge tone="accent" label={t('positions.list.applicantCount', { count })} />;
  }
  return <Badge tone={STATUS_TONES[status]} label={t(`positions.statuses.${status}`)} />;
}
