import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OwnCvSection } from '@/components/profiles/own-cv-section';
import { OwnGallerySection } from '@/components/profiles/own-gallery-section';
import { ProfileSkeleton } from '@/components/profiles/profile-skeleton';
import { ProfileSummary } from '@/components/profiles/profile-summary';
import { ReelCard } from '@/components/profiles/reel-card';
import { SectionPrompt } from '@/components/profiles/section-prompt';
import { Button } from '@/components/ui/button';
import { QueryScrollView } from '@/components/ui/query-scroll-view';
import { useOwnProfileQuery } from '@/hooks/profiles/use-own-profile';
import type { OwnProfile } from '@/lib/api/generated/api.schemas';
import { buildCvItems } from '@/lib/profiles/cv-items';

export function OwnProfileView() {
  // No socket event reports a new follower, so a stale profile refetches on each return.
  const query = useOwnProfileQuery({ subscribed: useIsFocused() });
  return (
    <QueryScrollView query={query} skeleton={<ProfileSkeleton />}>
      {(profile) => profile && <OwnProfileSections profile={profile} />}
    </QueryScrollView>
  );
}

function OwnProfileSections({ profile }: { profile: OwnProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editProfile = () => navigation.navigate('ProfileEditor');
  const editReel = () => navigation.navigate('ProfileEditor', { isReelFocused: true });

  return (
    <View className="gap-1">
      <View className="gap-3">
        <ProfileSummary
          profile={profile}
          action={
            <Button
              isCompact
              variant="secondary"
              label={t('common.edit')}
              onPress={editProfile}
              className="min-w-16"
            />
          }
        />
        {profile.bio === null && <SectionPrompt section="bio" onPress={editProfile} />}
        {profile.demo_reel ? (
          <ReelCard reel={profile.demo_reel} />
        ) : (
          <SectionPrompt section="reel" onPress={editReel} />
        )}
      </View>
      <OwnCvSection items={buildCvItems(profile)} />
      <OwnGallerySection photos={profile.photos} />
    </View>
  );
}
