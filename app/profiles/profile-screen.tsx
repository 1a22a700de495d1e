import { useTranslation } from 'react-i18next';

import { FollowButton } from '@/components/network/follow-button';
import { OwnProfileView } from '@/components/profiles/own-profile-view';
import { ProfileMenu } from '@/components/profiles/profile-menu';
import { ProfileSkeleton } from '@/components/profiles/profile-skeleton';
import { PublicProfileSections } from '@/components/profiles/public-profile-sections';
import { QueryScrollView } from '@/components/ui/query-scroll-view';
import { ActionBar, Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import { useProfile } from '@/hooks/profiles/use-profile';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ProfileScreen({ route }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const isOwnProfile = useOwnProfile().id === userId;
  // A link changes the params in place, and the key closes any sheet about the previous user.
  if (!isOwnProfile) return <PublicProfile key={userId} userId={userId} />;
  return (
    <Screen>
      <ScreenHeader title={t('profiles.title')} />
      <OwnProfileView />
    </Screen>
  );
}

function PublicProfile({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const query = useProfile(userId);
  return (
    <Screen>
      <ScreenHeader
        title={t('profiles.title')}
        actions={query.data && <ProfileMenu user={query.data} />}
      />
      <QueryScrollView query={query} skeleton={<ProfileSkeleton />}>
        {(profile) => <PublicProfileSections profile={profile} />}
      </QueryScrollView>
      {query.data && (
        <ActionBar>
          <FollowButton user={query.data} />
        </ActionBar>
      )}
    </Screen>
  );
}
