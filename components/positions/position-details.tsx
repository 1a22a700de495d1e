import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import type { ShootPosition } from '@/lib/api/generated/api.schemas';
import { formatDate } from '@/lib/format/dates';

export function PositionDetails({ position }: { position: ShootPosition }) {
  const { t } = useTranslation();
  const { getTradeLabel } = useCatalog();
  return (
    <View className="gap-2 py-3.5">
      <View className="flex-row flex-wrap gap-1.5">
        {position.kind === 'casting' && <Badge tone="info" label={t('positions.kinds.casting')} />}
        <Badge icon="briefcase-outline" label={getTradeLabel(position.trade)} />
        <Badge
          icon="calendar-clear-outline"
          label={t('positions.availableFrom', { date: formatDate(position.available_from) })}
        />
      </View>
      {position.description !== '' && <Text selectable>{position.description}</Text>}
    </View>
  );
}
