import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/moderation/report-sheet';
import { UserRow } from '@/components/profiles/user-row';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { ListRow } from '@/components/ui/list-row';
import { TextSection } from '@/components/ui/text-section';
import type { ListingDetail } from '@/lib/api/generated/api.schemas';

export function ListingAbout({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const [isReportSheetOpen, setIsReportSheetOpen] = useState(false);
  const { owner } = listing;
  return (
    <>
      <TextSection title={t('listings.detail.aboutRole')} text={listing.description} />
      {listing.can_view_shoot && (
        <TextSection title={t('shoots.about')} text={listing.shoot_description} />
      )}
      {(listing.can_view_shoot || owner) && (
        <RowGroup>
          {listing.can_view_shoot && <ListingShootRow listing={listing} />}
          {owner && (
            <UserRow
              user={owner}
              detail={
                owner.wrapped_shoot_count > 0
                  ? t('profiles.wrappedShootCount', { count: owner.wrapped_shoot_count })
                  : undefined
              }
            />
          )}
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

function ListingShootRow({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <Cover
          id={listing.shoot_id}
          genre={listing.genre}
          url={listing.cover_thumbnail_url}
          className="size-11 rounded-thumbnail"
        />
      }
      title={listing.shoot_title}
      subtitle={t('listings.detail.seeShoot')}
      onPress={() => navigation.navigate('Shoot', { shootId: listing.shoot_id })}
    />
  );
}
