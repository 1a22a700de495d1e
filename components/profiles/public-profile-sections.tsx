import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CvList } from '@/components/profiles/cv-list';
import { CvRow } from '@/components/profiles/cv-row';
import { GalleryGrid } from '@/components/profiles/gallery-grid';
import { ProfileSummary } from '@/components/profiles/profile-summary';
import { ReelCard } from '@/components/profiles/reel-card';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import type { Profile } from '@/lib/api/generated/api.schemas';
import { buildCvItems, type CvItem } from '@/lib/profiles/cv-items';

export function PublicProfileSections({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const cvItems = buildCvItems(profile);
  const { demo_reel: reel, photos } = profile;
  return (
    <View className="gap-1">
      <View className="gap-3">
        <ProfileSummary profile={profile} />
        {reel && <ReelCard reel={reel} />}
      </View>
      {cvItems.length > 0 && (
        <View>
          <SectionHeader title={t('profiles.cv.title')} />
          <CvList items={cvItems} renderItem={(item) => <PublicCvRow item={item} />} />
        </View>
      )}
      {photos.length > 0 && (
        <View>
          <SectionHeader title={t('profiles.gallery.title')} />
          <GalleryGrid photos={photos} />
        </View>
      )}
      {!reel && cvItems.length === 0 && photos.length === 0 && (
        <EmptyState
          icon="film-outline"
          tone="neutral"
          title={t('profiles.empty.title')}
          message={t('profiles.empty.message', { name: profile.display_name })}
        />
      )}
    </View>
  );
}

function PublicCvRow({ item }: { item: CvItem }) {
  const navigation = useNavigation();
  const shootId = item.cvEntry?.can_view_shoot && item.cvEntry.shoot_id;
  return (
    <CvRow
      item={item}
      onPress={shootId ? () => navigation.navigate('Shoot', { shootId }) : undefined}
    />
  );
}
