import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportSheet } from '@/components/moderation/report-sheet';
import { UserRow } from '@/components/profiles/user-row';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { LinkButton } from '@/components/ui/link-button';
import { TextSection } from '@/components/ui/text-section';
import type { ListingDetail } from '@/lib/api/generated/api.schemas';

export function ListingAbout({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isReportSheetOpen, setIsReportSheetOpen] = useState(false);
  const { owner } = listing;
  return (
    <>
      <TextSection title={t('listings.detail.aboutRole')} text={listing.description} />
      {listing.can_view_shoot && (
        <View>
          <TextSection title={t('shoots.about')} text={listing.shoot_description} />
          <LinkButton
            label={t('listings.detail.seeShoot')}
            onPress={() => navigation.navigate('Shoot', { shootId: listing.shoot_id })}
            className="-my-2 self-start"
          />
        </View>
      )}
      {owner && (
        <RowGroup>
          <UserRow
            user={owner}
            detail={
              owner.wrapped_shoot_count > 0
                ? t('profiles.wrappedShootCount', { count: owner.wrapped_shoot_count })
                : undefined
            }
          />
        </RowGroup>
      )}
      {listing.can_view_shoot && !listing.is_owner && (
        <Button
          isCompact
          variant="plain"
          icon="flag-outline"
          label={t('listings.detail.report')}
          onPress={() => setIsReportSheetOpen(true)}
        />
      )}
      {isReportSheetOpen && (
        <ReportSheet
          targetType="listing"
          targetId={listing.id}
          onClose={() => setIsReportSheetOpen(false)}
        />
      )}
    </>
  );
}
