import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/settings/settings-row';
import { SettingsSection } from '@/components/settings/settings-section';

export function SafetySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('settings.sections.safety')}>
      <SettingsRow
        icon="ban-outline"
        tone="success"
        title={t('moderation.blockedUsers.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <SettingsRow
        icon="people-outline"
        tone="success"
        title={t('settings.rules.title')}
        onPress={() => navigation.navigate('Policy', { page: 'rules' })}
      />
      <SettingsRow
        icon="shield-checkmark-outline"
        tone="success"
        title={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Policy', { page: 'privacy' })}
      />
    </SettingsSection>
  );
}
