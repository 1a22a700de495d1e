import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/components/notifications/notification-bell';
import { OwnProfileView } from '@/components/profiles/own-profile-view';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';

export function OwnProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.OwnProfile')}
        actions={
          <>
            <IconButton
              icon="settings-outline"
              label={t('profiles.openSettings')}
              onPress={() => navigation.navigate('Settings')}
            />
            <NotificationBell />
          </>
        }
      />
      <OwnProfileView />
    </Screen>
  );
}
