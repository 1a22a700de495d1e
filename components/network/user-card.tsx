import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FollowIconButton } from '@/components/network/follow-button';
import { WorkedWithBadge } from '@/components/network/worked-with-badge';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import { useOpenProfile } from '@/hooks/profiles/use-open-profile';
import type { NetworkUser } from '@/lib/api/generated/api.schemas';
import { joinDetails } from '@/lib/format/text';

export function UserCard({ user }: { user: NetworkUser }) {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const { formatLocation, getTradeLabel } = useCatalog();
  const locationText = formatLocation(user.city, user.region);

  return (
    <View className="pb-3">
      <Card onPress={() => openProfile(user.id)} className="gap-2.5">
        <View className="flex-row items-center gap-3 pr-12">
          <Avatar user={user} size={56} />
          <View className="flex-1">
            <Text variant="heading" numberOfLines={2}>
              {user.display_name}
            </Text>
            <Text variant="small" numberOfLines={2}>
              {joinDetails(...user.trades.map(getTradeLabel))}
            </Text>
            {locationText !== '' && (
              <Text variant="small" color="content-muted" numberOfLines={1}>
                {locationText}
              </Text>
            )}
          </View>
        </View>
        {user.bio !== null && (
          <Text variant="small" color="content-muted" numberOfLines={2}>
            {user.bio}
          </Text>
        )}
        {user.gallery_thumbnail_urls.length > 0 && (
          <View className="h-[84px] flex-row gap-0.5 overflow-hidden rounded-thumbnail bg-surface-muted">
            {user.gallery_thumbnail_urls.map((url, index) => (
              <Image
                key={index}
                accessibilityLabel=""
                source={url}
                recyclingKey={url}
                style={{ flex: 1 }}
              />
            ))}
          </View>
        )}
        {(user.cv_item_count > 0 || user.has_worked_with) && (
          <View className="flex-row flex-wrap gap-1.5">
            {user.cv_item_count > 0 && (
              <Badge label={t('profiles.cv.itemCount', { count: user.cv_item_count })} />
            )}
            {user.has_worked_with && <WorkedWithBadge />}
          </View>
        )}
      </Card>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <View className="absolute right-3.5 top-3.5">
        <FollowIconButton user={user} />
      </View>
    </View>
  );
}
