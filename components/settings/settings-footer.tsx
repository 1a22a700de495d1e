import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SettingsRow } from '@/components/settings/settings-row';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';
import { signOut } from '@/lib/session/sign-out';

/** Sign-out, account deletion and the app's version. */
export function SettingsFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSignOut = () =>
    requestConfirmation({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('auth.signOut'),
      onConfirm: signOut,
    });

  return (
    <View className="mt-3 gap-5">
      <RowGroup>
        <SettingsRow
          icon="log-out-outline"
          title={t('auth.signOut')}
          trailing={null}
          onPress={confirmSignOut}
        />
        <SettingsRow
          icon="trash-outline"
          tone="danger"
          title={t('accounts.deletion.title')}
          titleColor="danger"
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </RowGroup>
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="aperture" size={16} color="content-muted" />
        <Text variant="small" color="content-muted">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </View>
  );
}
