import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UserRow } from '@/components/profiles/user-row';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { TextSection } from '@/components/ui/text-section';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { openMap } from '@/lib/device/external-links';

export function ShootAbout({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const { owner, safety_note: safetyNote, nearest_hospital: hospital } = shoot;
  return (
    <>
      <TextSection title={t('shoots.about')} text={shoot.description} />
      {(safetyNote !== null || hospital !== null) && (
        <View className="-mt-2">
          <SectionHeader title={t('shoots.safety')} />
          <RowGroup>
            {safetyNote !== null && (
              <ListRow
                leading={<IconTile icon="warning-outline" />}
                title={t('shoots.safetyNote')}
                subtitle={safetyNote}
              />
            )}
            {hospital !== null && (
              <ListRow
                leading={<IconTile icon="medkit-outline" tone="danger" />}
                title={t('shoots.nearestHospital')}
                subtitle={hospital}
                onPress={() => openMap(hospital)}
              />
            )}
          </RowGroup>
        </View>
      )}
      {owner && (
        <View className="-mt-2">
          <SectionHeader title={t('shoots.owner')} />
          <RowGroup>
            <UserRow user={owner} />
          </RowGroup>
        </View>
      )}
    </>
  );
}
