import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { WorkedWithBadge } from '@/components/network/worked-with-badge';
import { Avatar } from '@/components/ui/avatar';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import type { Profile } from '@/lib/api/generated/api.schemas';
import { joinDetails } from '@/lib/format/text';
import { countVisibleCvItems } from '@/lib/profiles/cv-items';

// Scaled with the system text size, so that the action wraps before a label breaks.
const MIN_COUNTS_WIDTH = 190;
// Past this length, the name and trades go below the photo, where they have the full width.
const MAX_INLINE_TEXT_LENGTH = 70;

export function ProfileSummary({ profile, action }: { profile: Profile; action?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { formatLocation, getTradeLabel } = useCatalog();
  const tradesText = joinDetails(...profile.trades.map(getTradeLabel));
  const isStacked = (profile.display_name + tradesText).length * fontScale > MAX_INLINE_TEXT_LENGTH;
  const locationText = formatLocation(profile.city, profile.region);
  const cvItemCount = countVisibleCvItems(profile);
  const openFollowList = (relation: 'followers' | 'following') =>
    navigation.dispatch(StackActions.push('FollowList', { userId: profile.id, relation }));

  return (
    <View className="gap-3">
      <View className={isStacked ? 'gap-3' : 'flex-row items-center gap-4'}>
        <Avatar user={profile} size={76} />
        <View className="shrink">
          <Text role="heading" variant="title">
            {profile.display_name}
          </Text>
          <Text>{tradesText}</Text>
          {locationText !== '' && (
            <Text variant="small" color="content-muted">
              {locationText}
            </Text>
          )}
        </View>
      </View>
      {profile.has_worked_with && (
        <View className="flex-row">
          <WorkedWithBadge />
        </View>
      )}
      {profile.bio !== null && <Text selectable>{profile.bio}</Text>}
      <View className="flex-row flex-wrap items-center gap-2">
        <View
          className="flex-1 flex-row"
          style={{ minWidth: MIN_COUNTS_WIDTH * Math.min(fontScale, 1.5) }}
        >
          <Stat
            count={cvItemCount}
            label={t('profiles.counts.credits', { count: cvItemCount })}
            className="grow items-start"
          />
          <Stat
            count={profile.follower_count}
            label={t('profiles.counts.followers', { count: profile.follower_count })}
            onPress={() => openFollowList('followers')}
            className="grow items-start"
          />
          <Stat
            count={profile.following_count}
            label={t('profiles.counts.following', { count: profile.following_count })}
            onPress={() => openFollowList('following')}
            className="grow items-start"
          />
        </View>
        {action}
      </View>
    </View>
  );
}
