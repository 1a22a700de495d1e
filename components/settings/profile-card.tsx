import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useOwnProfile();
  return (
    <Card
      onPress={() => navigation.navigate('ProfileEditor')}
      className="flex-row items-center gap-3"
    >
      <Avatar user={profile} size={56} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {profile.display_name}
        </Text>
        <Text variant="small" color="content-muted">
          {t('settings.editProfile')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="content-muted" />
    </Card>
  );
}
