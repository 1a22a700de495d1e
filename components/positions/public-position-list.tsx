import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { usePositions } from '@/hooks/positions/use-positions';
import type { ShootDetail, ShootPosition } from '@/lib/api/generated/api.schemas';
import { formatDayRate } from '@/lib/format/money';
import { joinDetails } from '@/lib/format/text';

const KIND_TILES = {
  job: { icon: 'briefcase-outline', tone: 'accent' },
  casting: { icon: 'star-outline', tone: 'info' },
} as const;

export function PublicPositionList({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const query = usePositions(shoot.id);
  return (
    <View>
      <SectionHeader title={t('positions.public.title')} />
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(positions) =>
          positions.length === 0 ? (
            <Notice icon="briefcase-outline" tone="neutral" message={t('positions.public.empty')} />
          ) : (
            <RowGroup>
              {positions.map((position) => (
                <PublicPositionRow key={position.id} position={position} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </View>
  );
}

function PublicPositionRow({ position }: { position: ShootPosition }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile {...KIND_TILES[position.kind]} />}
      title={position.title}
      subtitle={joinDetails(
        position.kind === 'casting' && t('positions.kinds.casting'),
        formatDayRate(position),
      )}
      onPress={() => navigation.dispatch(StackActions.push('Listing', { positionId: position.id }))}
    />
  );
}
