import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

export function WorkedWithBadge() {
  const { t } = useTranslation();
  return <Badge tone="info" icon="people" label={t('network.workedWithYou')} />;
}
