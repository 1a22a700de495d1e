import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkButton } from '@/components/ui/link-button';
import { Text } from '@/components/ui/text';

export function PolicyLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="-mb-3">
      <Text variant="small" color="content-muted" className="text-center">
        {t('auth.policyConsent')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-5">
        <LinkButton
          label={t('settings.rules.title')}
          onPress={() => navigation.navigate('Policy', { page: 'rules' })}
        />
        <LinkButton
          label={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Policy', { page: 'privacy' })}
        />
      </View>
    </View>
  );
}
